import type { AlertWords, Wording } from '@concierge/rules';

/** A good reading, a resident's word that the battery was changed, or the remote being retired or given to another unit. */
export type SettledBy = 'reading' | 'resident' | 'removal';

export interface BatteryAlertParams {
  serial: string;
  label: string | null;
  /** When the alert last began to stand. Null for a receiver that reports only a flag. */
  battery_pct: number | null;
  battery_type?: string | null;
  settled_by?: SettledBy;
  /** It was settled, and then the remote read low again. */
  again?: boolean;
}

const settledWords: Record<SettledBy, (remote: string) => AlertWords> = {
  reading: (remote) => ({
    title: { pt: 'Resolvido: bateria do controle', en: 'Settled: remote battery' },
    body: {
      pt: `O controle ${remote} esteve com a bateria fraca, e depois o portão a encontrou boa.`,
      en: `The remote ${remote} had a low battery, and the gate later found it good.`,
    },
  }),
  resident: (remote) => ({
    title: { pt: 'Resolvido: bateria trocada', en: 'Settled: battery changed' },
    body: {
      pt: `Alguém da sua unidade informou que trocou a bateria do controle ${remote}.`,
      en: `Someone in your unit said that they changed the battery of the remote ${remote}.`,
    },
  }),
  removal: (remote) => ({
    title: { pt: 'Resolvido: controle retirado', en: 'Settled: remote removed' },
    body: {
      pt: `O controle ${remote} esteve com a bateria fraca, e depois foi retirado da sua unidade.`,
      en: `The remote ${remote} had a low battery, and was later removed from your unit.`,
    },
  }),
};

export function wordBatteryAlert(params: BatteryAlertParams): AlertWords {
  const { serial, label, battery_pct, battery_type, settled_by, again } = params;
  const remote = label ? `“${label}” (${serial})` : serial;
  if (settled_by) return settledWords[settled_by](remote);
  const level: Wording =
    battery_pct === null
      ? { pt: 'estava com a bateria fraca', en: 'had a low battery' }
      : { pt: `estava com ${battery_pct}% de bateria`, en: `was at ${battery_pct}%` };
  const type = battery_type ? ` (${battery_type})` : '';
  return {
    title: again
      ? { pt: 'Bateria fraca de novo', en: 'Remote battery low again' }
      : { pt: 'Controle com bateria fraca', en: 'Remote battery low' },
    body: {
      pt: `O controle ${remote} ${level.pt}. Troque a bateria${type} para não ficar do lado de fora.`,
      en: `The remote ${remote} ${level.en}. Replace the battery${type} so that the gate keeps opening.`,
    },
  };
}
