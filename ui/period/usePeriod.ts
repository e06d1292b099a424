import { useStrings } from '@concierge/i18n';
import { type Period, type PeriodChoice, readPeriod, widerPreset } from '@concierge/rules';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import type { ButtonProps } from '../controls/button';
import { useDates } from '../calendar/dates';
import { strings } from './strings';

const isChosen = ({ period, from, to }: PeriodChoice) => !!(period ?? from ?? to);

/** Whether the screen's route names a period. */
export const useHasPeriodInRoute = () => isChosen(useLocalSearchParams<PeriodChoice>());

const textOf = ({ period, from, to }: PeriodChoice) => [period, from, to].join();

/**
 * The choice is state, with a copy in the route so that it survives a reload. A change of route renders every navigator,
 * so the copy is made by `keepInRoute`, once the resident pauses over a result.
 */
function useChoice() {
  const navigation = useNavigation<{ setParams(choice: PeriodChoice): void }>();
  const { period, from, to } = useLocalSearchParams<PeriodChoice>();
  const [choice, choose] = useState<PeriodChoice>({ period, from, to });
  const inRoute = useRef(textOf(choice));

  // A link, or a browser's Back, changes the route first.
  useEffect(() => {
    const linked = { period, from, to };
    if (textOf(linked) === inRoute.current) return;
    inRoute.current = textOf(linked);
    choose(linked);
  }, [period, from, to]);

  const keepInRoute = () => {
    if (textOf(choice) === inRoute.current) return;
    inRoute.current = textOf(choice);
    // All three are set, so that a preset clears the dates and dates clear the preset.
    navigation.setParams({ period: choice.period, from: choice.from, to: choice.to });
  };
  return { choice, choose, keepInRoute };
}

/** The screen's period. Until one is chosen it is `initial`, or else the default. */
export function usePeriod(initial?: Period) {
  const t = useStrings(strings);
  const { today } = useDates();
  const { choice, choose, keepInRoute } = useChoice();
  const { preset, ...period } = readPeriod(initial && !isChosen(choice) ? initial : choice, today);
  // In a ref, so that links need not be drawn again for each period.
  const linked = useRef<PeriodChoice>({});
  useEffect(() => {
    linked.current = preset ? { period: preset } : period;
  });
  return {
    period,
    preset,
    choose,
    keepInRoute,
    isChosen: isChosen(choice),
    /** A link to another screen, for the same period. Call it at the tap. */
    linkTo: (pathname: string, narrowing?: Record<string, string | undefined>) => ({
      pathname,
      params: { ...linked.current, ...narrowing },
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
