import { useStrings } from '@concierge/i18n';
import { type Period, type PeriodChoice, readPeriod, widerPreset } from '@concierge/rules';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useState } from 'react';
import type { ButtonProps } from '../controls/button';
import { useDates } from '../calendar/dates';
import { strings } from './strings';

const isChosen = ({ period, from, to }: PeriodChoice) => !!(period ?? from ?? to);

/** Whether the screen's route names a period. */
export const useIsPeriodChosen = () => isChosen(useLocalSearchParams<PeriodChoice>());

/**
 * The screen's period, which lives in its route so that it survives going back and a reload. Until one is chosen it is
 * `initial`, or else the default.
 */
export function usePeriod(initial?: Period) {
  const t = useStrings(strings);
  const { today } = useDates();
  const navigation = useNavigation<{ setParams(choice: PeriodChoice): void }>();
  const inRoute = useLocalSearchParams<PeriodChoice>();
  const { preset, ...period } = readPeriod(initial && !isChosen(inRoute) ? initial : inRoute, today);
  // All three are set, so that a preset clears the dates and dates clear the preset.
  const choose = (next: PeriodChoice) =>
    navigation.setParams({ period: next.period, from: next.from, to: next.to });
  return {
    period,
    preset,
    choose,
    /** A link to another screen, for the same period. */
    linkTo: (pathname: string, narrowing?: Record<string, string | undefined>) => ({
      pathname,
      params: { ...(preset ? { period: preset } : period), ...narrowing },
    }),
    /** The button of an empty state. */
    widen(empty: Period): ButtonProps | undefined {
      const wider = widerPreset(empty, today);
      return wider && { label: t(`wider.${wider}`), onPress: () => choose({ period: wider }) };
    },
  };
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
