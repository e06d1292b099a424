import { useStrings } from '@concierge/i18n';
import { type Period, type PeriodChoice, readPeriod, widerPreset } from '@concierge/rules';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { afterPaint } from '../afterPaint';
import type { ButtonProps } from '../button';
import { useDates } from '../dates';
import { strings } from './strings';

/** The choice in the route. A new one counts at once and is written after it is drawn, as that renders every navigator. */
function useRoutedChoice() {
  const navigation = useNavigation<{ setParams(choice: PeriodChoice): void }>();
  const routed = useLocalSearchParams<PeriodChoice>();
  const [ahead, setAhead] = useState<PeriodChoice>();
  if (ahead && ahead.period === routed.period && ahead.from === routed.from && ahead.to === routed.to)
    setAhead(undefined);
  useEffect(() => {
    if (!ahead) return;
    const { period, from, to } = ahead;
    return afterPaint(() => navigation.setParams({ period, from, to }));
  }, [ahead, navigation]);
  const choose: (next: PeriodChoice) => void = setAhead;
  return [ahead ?? routed, choose] as const;
}

/** The screen's period, which lives in its route so that it survives going back and a reload. */
export function usePeriod() {
  const t = useStrings(strings);
  const { today } = useDates();
  const [{ period: named, from, to }, choose] = useRoutedChoice();
  const read = useMemo(() => readPeriod({ period: named, from, to }, today), [named, from, to, today]);

  // Rows hold `linkTo`, and would all render again if it changed with the period.
  const latest = useRef(read);
  useEffect(() => void (latest.current = read), [read]);
  const linkTo = useCallback((pathname: string, narrowing?: Record<string, string | undefined>) => {
    const { preset, ...period } = latest.current;
    return { pathname, params: { ...(preset ? { period: preset } : period), ...narrowing } };
  }, []);

  return useMemo(() => {
    const { preset, ...period } = read;
    return {
      period,
      preset,
      choose,
      /** A link to another screen, for the same period. */
      linkTo,
      /** The button of an empty state. */
      widen(empty: Period): ButtonProps | undefined {
        const wider = widerPreset(empty, today);
        return wider && { label: t(`wider.${wider}`), onPress: () => choose({ period: wider }) };
      },
    };
  }, [read, choose, linkTo, today, t]);
}

export type PeriodControl = ReturnType<typeof usePeriod>;

/**
 * The last filter whose result was in. A screen draws its heading and all of its results from this one value, so the
 * old result stays while a new one loads and no row ever shows under another filter's heading.
 */
export function useLoadedFilter<Filter extends object>(wanted: Filter, loading: boolean): Filter {
  const [loaded, setLoaded] = useState(wanted);
  if (!loading && JSON.stringify(loaded) !== JSON.stringify(wanted)) setLoaded(wanted);
  return loaded;
}
