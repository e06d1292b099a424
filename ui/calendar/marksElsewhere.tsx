import { useLanguage, useStrings } from '@concierge/i18n';
import { type Day, formatMonth, monthNames, monthStart } from '@concierge/rules';
import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { Icon } from '../base/icon';
import { Row } from '../base/layout';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { strings } from './strings';

interface MarksElsewhereProps {
  marked: Day[];
  /** The first day of the month on show. */
  month: Day;
  onTurn: (day: Day) => void;
}

const sides = {
  earlier: { icon: faChevronLeft, style: { flexDirection: 'row' } },
  later: { icon: faChevronRight, style: { flexDirection: 'row-reverse', marginLeft: 'auto' } },
} as const;

/** Leads to the nearest month on either side that has marked days, and says how many it has. */
export function MarksElsewhere({ marked, month, onTurn }: MarksElsewhereProps) {
  const t = useStrings(strings);
  const language = useLanguage();
  const months = marked.map((day) => monthStart(day)).sort();
  const nameOf = (other: Day) =>
    other.slice(0, 4) === month.slice(0, 4)
      ? (monthNames[language][Number(other.slice(5, 7)) - 1] ?? '')
      : formatMonth(other, language);
  const link = (side: keyof typeof sides, other?: Day) =>
    other && (
      <Touchable
        onPress={() => onTurn(other)}
        style={{ flexShrink: 1, alignItems: 'center', gap: 6, ...sides[side].style }}
      >
        <Icon icon={sides[side].icon} size={11} />
        <Text kind="label" color="accent">
          {t('daysIn', { count: months.filter((each) => each === other).length, month: nameOf(other) })}
        </Text>
      </Touchable>
    );
  return (
    <Row flexWrap="wrap" columnGap="margin" paddingHorizontal={10}>
      {link('earlier', months.filter((each) => each < month).at(-1))}
      {link(
        'later',
        months.find((each) => each > month),
      )}
    </Row>
  );
}
