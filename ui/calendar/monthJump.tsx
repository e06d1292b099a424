import { useLanguage, useStrings } from '@concierge/i18n';
import { capitalize, type Day, monthEnd, monthNames } from '@concierge/rules';
import { type ReactNode, useState } from 'react';
import { Column, Row } from '../base/layout';
import { Stepper } from '../controls/stepper';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { strings } from './strings';

interface CellProps {
  text: string;
  width: `${number}%`;
  selected: boolean;
  disabled?: boolean;
  onPress: () => void;
}

function Cell({ text, width, selected, disabled, onPress }: CellProps) {
  return (
    <Touchable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      disabled={disabled}
      onPress={onPress}
      style={{ width, padding: 3, opacity: disabled ? 0.35 : 1 }}
    >
      <Column paddingVertical="gap" borderRadius="pill" backgroundColor={selected ? 'accent' : undefined}>
        <Text
          kind={selected ? 'title' : 'body'}
          color={selected ? 'onAccent' : 'text'}
          textAlign="center"
          maxFontSizeMultiplier={1.15}
        >
          {text}
        </Text>
      </Column>
    </Touchable>
  );
}

const yearsInPage = 8;
const yearOf = (day: Day) => Number(day.slice(0, 4));

interface MonthJumpProps {
  title: ReactNode;
  month: Day;
  min?: Day;
  max?: Day;
  onPick: (month: Day) => void;
}

/** A page of years over the twelve months, so that a month years away is two taps off. */
export function MonthJump({ title, month, min = '1900-01-01', max = '2999-12-31', onPick }: MonthJumpProps) {
  const t = useStrings(strings);
  const language = useLanguage();
  const [year, setYear] = useState(yearOf(month));
  const [first, setFirst] = useState(() =>
    Math.max(yearOf(min), Math.min(year - yearsInPage / 2, yearOf(max) - yearsInPage + 1)),
  );
  const years = Array.from({ length: yearsInPage }, (_, index) => first + index).filter(
    (each) => each >= yearOf(min) && each <= yearOf(max),
  );
  const page = (by: number, possible: boolean) => (possible ? () => setFirst(first + by) : undefined);
  return (
    <>
      <Stepper
        back={{ label: t('earlierYears'), onPress: page(-yearsInPage, first > yearOf(min)) }}
        forward={{ label: t('laterYears'), onPress: page(yearsInPage, first + yearsInPage <= yearOf(max)) }}
      >
        {title}
      </Stepper>
      <Row flexWrap="wrap">
        {years.map((each) => (
          <Cell
            key={each}
            text={String(each)}
            width="25%"
            selected={each === year}
            onPress={() => setYear(each)}
          />
        ))}
      </Row>
      <Column height={1} margin="gap" backgroundColor="hairline" />
      <Row flexWrap="wrap">
        {monthNames[language].map((name, index) => {
          const start = `${year}-${String(index + 1).padStart(2, '0')}-01`;
          return (
            <Cell
              key={name}
              text={capitalize(name)}
              width="33.3%"
              selected={start === month}
              disabled={start > max || monthEnd(start) < min}
              onPress={() => onPick(start)}
            />
          );
        })}
      </Row>
    </>
  );
}
