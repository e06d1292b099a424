import { useLanguage, useStrings } from '@concierge/i18n';
import { useIsOnScreen } from '@concierge/navigation';
import {
  capitalize,
  type Day,
  defaultPreset,
  formatPeriod,
  type Period,
  periodPresets,
  stepPeriod,
} from '@concierge/rules';
import { space } from '@concierge/theme';
import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { useEffect, useState } from 'react';
import { Banner } from '../feedback/banner';
import { Chip, ChipRow } from '../controls/chips';
import { useDates } from '../calendar/dates';
import { Icon } from '../base/icon';
import { Column } from '../base/layout';
import { Sheet } from '../dialogs/sheet';
import { Stepper } from '../controls/stepper';
import { Text } from '../base/text';
import { Touchable } from '../base/touchable';
import { RangePicker } from './rangePicker';
import { strings } from './strings';
import type { PeriodControl } from './usePeriod';

type PresetsProps = Pick<PeriodControl, 'preset' | 'choose'> & { onPick: () => void };

function Presets({ preset, choose, onPick }: PresetsProps) {
  const t = useStrings(strings);
  return (
    <ChipRow
      reveal={preset && periodPresets.indexOf(preset) >= periodPresets.length / 2 ? 'end' : 'start'}
      onClear={preset ? undefined : () => choose({ period: defaultPreset })}
    >
      {!preset && <Chip selected opens label={t('custom')} onPress={onPick} />}
      {periodPresets.map((each) => (
        <Chip
          key={each}
          label={t(`preset.${each}`)}
          selected={each === preset}
          onPress={() => choose({ period: each })}
        />
      ))}
    </ChipRow>
  );
}

/** Most periods load sooner than this, and a note would only flicker. */
const noteAfterMs = 300;

function LoadingNote({ words }: { words: string }) {
  const [isLate, setIsLate] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLate(true), noteAfterMs);
    return () => clearTimeout(timer);
  }, []);
  if (!isLate) return null;
  return (
    <Text kind="caption" numberOfLines={1}>
      {words}
    </Text>
  );
}

/** Taps in a row come sooner than this, so the route is changed once, after the last of them. */
const pauseMs = 400;

interface DateFilterProps {
  control: PeriodControl;
  /** The period of the result on screen, which lags the chosen one while that loads. */
  shown: Period;
  /** The result on screen is being fetched again, and may be out of date. */
  updating: boolean;
  /** Says so when the period reaches back before this day. */
  historyFrom?: Day;
  /** True when the server cut the period to the resident's history. After a handover, that can start within a day. */
  cutByHistory?: boolean;
  /** A period with a saved copy, to offer while the chosen one cannot be loaded. */
  saved?: Period;
  /** Clears the screen's other filters, which the saved copy does not have. */
  onShowSaved?: () => void;
}

/** Presets, then the period in words between arrows. The words open the calendar. */
export function DateFilter({
  control: { period, preset, choose, keepInRoute },
  shown,
  updating,
  historyFrom,
  cutByHistory,
  saved,
  onShowSaved,
}: DateFilterProps) {
  const t = useStrings(strings);
  const language = useLanguage();
  const dates = useDates();
  const [picking, setPicking] = useState(false);
  const pick = () => setPicking(true);
  const wordsOf = ({ from = historyFrom, to }: Period) =>
    formatPeriod({ from: from && from <= to ? from : undefined, to }, language);
  const words = capitalize(wordsOf(shown));
  const loading = shown.from !== period.from || shown.to !== period.to;
  const isSeen = useIsOnScreen() && !loading;
  useEffect(() => {
    if (!isSeen) return undefined;
    const timer = setTimeout(keepInRoute, pauseMs);
    return () => clearTimeout(timer);
  }, [isSeen, keepInRoute]);
  const step = (direction: -1 | 1) => {
    const next = stepPeriod(period, direction, dates.today);
    return next && (() => choose(next));
  };
  return (
    <Column>
      <Presets preset={preset} choose={choose} onPick={pick} />
      <Column marginHorizontal={-12}>
        <Stepper
          back={{ label: t('previous'), onPress: step(-1) }}
          forward={{ label: t('next'), onPress: step(1) }}
        >
          <Touchable
            aria-label={`${t('choose')}: ${words}`}
            onPress={pick}
            style={{ flexDirection: 'row', alignItems: 'center', gap: space.gap, flexShrink: 1 }}
          >
            <Icon icon={faCalendarDays} size={15} />
            <Column flexShrink={1} aria-live="polite">
              <Text kind="title" maxFontSizeMultiplier={1.6}>
                {words}
              </Text>
              {(loading || updating) && (
                <LoadingNote words={loading ? t('loading', { period: wordsOf(period) }) : t('updating')} />
              )}
            </Column>
          </Touchable>
        </Stepper>
      </Column>
      {!!historyFrom && (cutByHistory || (shown.from ?? shown.to) < historyFrom) && !saved && (
        <Text kind="caption" textAlign="center" marginTop={-6}>
          {t('movedIn', { day: dates.day(historyFrom) })}
        </Text>
      )}
      {saved && (
        <Banner
          tone="muted"
          message={t('saved', { period: wordsOf(saved) })}
          action={{
            label: t('open'),
            onPress() {
              onShowSaved?.();
              choose(saved);
            },
          }}
        />
      )}
      <Sheet title={t('choose')} open={picking} onClose={() => setPicking(false)}>
        <RangePicker
          period={period}
          onDone={(range) => {
            setPicking(false);
            choose(range);
          }}
        />
      </Sheet>
    </Column>
  );
}
