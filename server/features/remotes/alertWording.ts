import type { AlertWords, Wording } from '@concierge/rules';

export interface BatteryAlertParams {
  serial: string;
  label: string | null;
  /** Null for a receiver that reports only a flag. */
  battery_pct: number | null;
  battery_type?: string | null;
}

export function wordBatteryAlert({
  serial,
  label,
  battery_pct,
  battery_type,
}: BatteryAlertParams): AlertWords {
  const level: Wording =
    battery_pct === null
      ? { pt: 'está com a bateria fraca', en: 'has a low battery' }
      : { pt: `está com ${battery_pct}% de bateria`, en: `is at ${battery_pct}%` };
  const remote = label ? `“${label}” (${serial})` : serial;
  const type = battery_type ? ` (${battery_type})` : '';
  return {
    title: { pt: 'Controle com bateria fraca', en: 'Remote battery low' },
    body: {
      pt: `O controle ${remote} ${level.pt}. Troque a bateria${type} para não ficar do lado de fora.`,
      en: `The remote ${remote} ${level.en}. Replace the battery${type} so that the gate keeps opening.`,
    },
  };
}
