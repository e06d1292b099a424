import type { AlertWords } from '@concierge/rules';

export interface PackageAlertParams {
  carrier: string | null;
  collected?: boolean;
}

export function wordPackageAlert({ carrier, collected }: PackageAlertParams): AlertWords {
  const from = carrier ? ` (${carrier})` : '';
  return {
    title: { pt: 'Chegou uma encomenda', en: 'A package arrived' },
    body: collected
      ? { pt: `A encomenda${from} já foi retirada.`, en: `The package${from} has been collected.` }
      : {
          pt: `Uma encomenda${from} espera por você na portaria.`,
          en: `A package${from} is waiting for you at the concierge.`,
        },
  };
}
