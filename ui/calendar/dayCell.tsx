import { type Day, formatDay, type Language } from '@concierge/rules';
import { touchTarget } from '@concierge/theme';
import { createContext, use } from 'react';
import { Column } from '../base/layout';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { type DayMark, markLooks } from './marks';

export interface DayOptions {
  /** One day, or the two ends of a run of days. */
  selected?: Day | { from: Day; to: Day };
  /** The first and last days that can be picked. */
  min?: Day;
  max?: Day;
  /** Days to highlight. */
  marks?: Record<Day, DayMark>;
  /** Without it the calendar only shows. */
  onPick?: (day: Day) => void;
}

/** A context, since the calendar library passes none of our props to its day component. */
export const DayContext = createContext<DayOptions & { today: Day; language: Language }>({
  today: '',
  language: 'pt',
});

const disc = 38;
const cell = { alignSelf: 'stretch', alignItems: 'center', minWidth: 0 } as const;

export function DayCell({ date }: { date?: { dateString: Day } }) {
  const { selected, min, max, marks, onPick, today, language } = use(DayContext);
  // The library's `timestamp` is midnight in UTC, which is the day before in Brazil.
  const day = date?.dateString ?? today;
  const { from = '', to = '' } = typeof selected === 'object' ? selected : { from: selected, to: selected };
  const chosen = from <= day && day <= to;
  const barred = day < (min ?? day) || day > (max ?? day);
  const mark = marks?.[day];
  const solid = day === from || day === to || mark?.look === 'solid';
  const label = [formatDay(day, language, { weekday: true }), mark?.label].filter(Boolean).join(', ');
  const face = (
    <>
      {chosen && from !== to && (
        <Column
          position="absolute"
          height={disc}
          left={day === from ? '50%' : 0}
          right={day === to ? '50%' : 0}
          backgroundColor="accentTint"
        />
      )}
      <Column
        width={disc}
        height={disc}
        borderRadius="pill"
        alignItems="center"
        justifyContent="center"
        backgroundColor={solid ? 'accent' : undefined}
        borderColor={onPick ? 'accent' : 'hairline'}
        borderWidth={day === today ? 1.5 : 0}
        opacity={barred && onPick ? 0.35 : 1}
        {...(mark && markLooks[mark.look])}
      >
        <Text
          kind={solid ? 'title' : 'body'}
          color={solid ? 'onAccent' : barred ? 'muted' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(day.slice(8))}
        </Text>
      </Column>
    </>
  );
  if (!onPick) {
    const spoken = mark ? ({ accessible: true, role: 'img', 'aria-label': label } as const) : {};
    return (
      <Column {...cell} height={touchTarget} justifyContent="center" aria-hidden={!mark} {...spoken}>
        {face}
      </Column>
    );
  }
  return (
    <Touchable
      aria-label={label}
      aria-pressed={chosen}
      accessibilityState={{ selected: chosen }}
      disabled={barred}
      onPress={() => onPick(day)}
      style={cell}
    >
      {face}
    </Touchable>
  );
}
