import { useLanguage, useStrings } from '@concierge/i18n';
import { capitalize, type Day, formatMonth, monthEnd, monthStart, weekdayNames } from '@concierge/rules';
import { space, touchTarget } from '@concierge/theme';
import { faCaretDown } from '@fortawesome/free-solid-svg-icons/faCaretDown';
import { faCaretUp } from '@fortawesome/free-solid-svg-icons/faCaretUp';
import { useState } from 'react';
import MonthGrid from 'react-native-calendars/src/calendar';
import { useDates } from './dates';
import { Icon } from '../base/icon';
import { Column, Row } from '../base/layout';
import { Stepper } from '../controls/stepper';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { DayCell, DayContext, type DayOptions } from './dayCell';
import { type MarkLook, MarksLegend } from './marks';
import { MarksElsewhere } from './marksElsewhere';
import { MonthJump } from './monthJump';
import { strings } from './strings';

export type { DayMark } from './marks';

const gridTheme = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
const weekdaysHeight = 28;
const sixWeeksHeight = 7 * touchTarget + weekdaysHeight;

function Weekdays() {
  return (
    <Row aria-hidden height={weekdaysHeight}>
      {weekdayNames[useLanguage()].map((name) => (
        <Text key={name} kind="caption" flex={1} textAlign="center" maxFontSizeMultiplier={1.3}>
          {capitalize(name.slice(0, 3))}
        </Text>
      ))}
    </Row>
  );
}

interface CalendarProps extends DayOptions {
  /** A day of the month to open on. By default the selection's last day, or else today. */
  opensOn?: Day;
  /** Keeps the height of the longest month, so that in a sheet the arrows stay under the finger. */
  steady?: boolean;
  /** What each look of `marks` stands for. */
  legend?: Record<MarkLook, string>;
}

/** A month of the condominium's days. Its title opens a jump to any month and year. */
export function Calendar({ opensOn, steady, legend, ...options }: CalendarProps) {
  const { selected, min, max, marks } = options;
  const t = useStrings(strings);
  const language = useLanguage();
  const { today } = useDates();
  const [turnedTo, turnTo] = useState(
    opensOn ?? ((typeof selected === 'object' ? selected.to : selected) || today),
  );
  const [jumping, setJumping] = useState(false);
  const month = monthStart(min && turnedTo < min ? min : max && turnedTo > max ? max : turnedTo);
  const monthName = capitalize(formatMonth(month, language));
  const turn = (by: number, possible: boolean) =>
    possible ? () => turnTo(monthStart(month, by)) : undefined;

  const oneMonth = !!min && !!max && monthStart(min) === monthStart(max);

  const title = (
    <Touchable
      aria-label={t('jump', { month: monthName })}
      aria-expanded={jumping}
      onPress={() => setJumping(!jumping)}
      style={{ flexDirection: 'row', alignItems: 'center', gap: space.gap, flexShrink: 1 }}
    >
      <Text kind="title" aria-live="polite" textAlign="center" maxFontSizeMultiplier={1.3}>
        {monthName}
      </Text>
      <Icon icon={jumping ? faCaretUp : faCaretDown} size={13} />
    </Touchable>
  );
  return (
    // Reaches into the padding around it, so that seven days keep their width on the narrowest phones.
    <Column marginHorizontal={-10} minHeight={steady ? sixWeeksHeight : undefined}>
      {jumping ? (
        <MonthJump
          {...{ title, month, min, max }}
          onPick={(picked) => {
            turnTo(picked);
            setJumping(false);
          }}
        />
      ) : (
        <>
          {oneMonth ? (
            <Text kind="label" color="muted" textAlign="center" paddingTop="gap" paddingBottom="tight">
              {monthName}
            </Text>
          ) : (
            <Stepper
              back={{ label: t('previousMonth'), onPress: turn(-1, !min || min < month) }}
              forward={{ label: t('nextMonth'), onPress: turn(1, !max || max > monthEnd(month)) }}
            >
              {title}
            </Stepper>
          )}
          <DayContext value={{ ...options, today, language }}>
            {/* Keyed, because a grid that turns its own page announces the month in English. */}
            <MonthGrid
              key={month}
              current={month}
              hideExtraDays
              customHeader={Weekdays}
              dayComponent={DayCell}
              theme={gridTheme}
              style={{ paddingLeft: 0, paddingRight: 0 }}
            />
          </DayContext>
          {marks && legend && <MarksLegend marks={Object.values(marks)} names={legend} />}
          {marks && <MarksElsewhere marked={Object.keys(marks)} month={month} onTurn={turnTo} />}
        </>
      )}
    </Column>
  );
}
