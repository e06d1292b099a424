import { formatPhone, type Language, type MessageChannel, type Wording } from '@concierge/rules';
import { oneSms, shortUnit, smsLength, toGsm7 } from '../../sms.ts';
import { wordBatteryAlert } from './alertWording.ts';
import type { MessageFacts } from './messageFacts.ts';

const unitLength = 32;

const distinct = (alerts: MessageFacts[], key: keyof MessageFacts) => [
  ...new Map(alerts.map((alert) => [alert[key], alert])).values(),
];

/** The unit's label, or how many units there are. */
function placeOf(remotes: MessageFacts[], language: Language): string {
  const [first, ...others] = distinct(remotes, 'unit_id');
  if (first && others.length === 0) return first.unit;
  return `${others.length + 1} ${{ pt: 'unidades', en: 'units' }[language]}`;
}

function smsForOne({ label, serial, unit, battery_type, battery_pct }: MessageFacts, language: Language) {
  const place = shortUnit(unit, unitLength);
  const level = battery_pct === null ? '' : ` (${battery_pct}%)`;
  const compose = (...[name, code, type]: string[]) => {
    const remote = name ? `${name} (${code})` : code;
    const battery = type ? ` (${type})` : '';
    return language === 'pt'
      ? `${place}: controle ${remote} com bateria fraca${level}. Troque a bateria${battery} ou fale com a portaria.`
      : `${place}: remote ${remote} has a low battery${level}. Replace the battery${battery} or call the concierge.`;
  };
  return oneSms(compose, label ?? '', serial, battery_type ?? '');
}

/** Counts the remotes, and names as many as fit. */
function smsForSeveral(remotes: MessageFacts[], language: Language): string {
  const start = `${shortUnit(placeOf(remotes, language), unitLength)}: ${remotes.length}`;
  const naming = (count: number) => {
    const names = remotes.slice(0, count).map(({ label, serial }) => label ?? serial);
    if (count < remotes.length) names.push(`+${remotes.length - count}`);
    const list = count > 0 ? ` (${names.join(', ')})` : '';
    return toGsm7(
      language === 'pt'
        ? `${start} controles com bateria fraca${list}. Troque as baterias ou fale com a portaria.`
        : `${start} remotes have low batteries${list}. Replace the batteries or call the concierge.`,
    );
  };
  let named = 0;
  while (named < remotes.length && naming(named + 1).length <= smsLength) named++;
  return naming(named);
}

const emailClosing: Wording = {
  pt: 'Você recebeu este e-mail porque o aviso não foi lido no aplicativo. Para não receber outros, desligue o aviso de bateria em Perfil.',
  en: 'You got this e-mail because the alert was not read in the app. To get no more, turn off the battery alert in Profile.',
};

function emailText(remotes: MessageFacts[], language: Language): string {
  const help = {
    pt: 'Se precisar de ajuda, ligue para a portaria:',
    en: 'If you need help, call the concierge on',
  };
  const paragraphs = distinct(remotes, 'unit_id').flatMap(
    ({ unit_id, unit, condominium, concierge_phone }) => [
      `${condominium}, ${unit}`,
      ...remotes
        .filter((remote) => remote.unit_id === unit_id)
        .map((remote) => wordBatteryAlert(remote).body[language]),
      `${help[language]} ${formatPhone(concierge_phone)}.`,
    ],
  );
  return [...paragraphs, emailClosing[language]].join('\n\n');
}

/** The unread alerts for one address, as an e-mail or as one SMS. Neither holds a link or a code. */
export function wordMessage(alerts: [MessageFacts, ...MessageFacts[]], channel: MessageChannel) {
  const [first] = alerts;
  const language = alerts.every((alert) => alert.language === first.language) ? first.language : 'pt';
  const remotes = distinct(alerts, 'remote_id');
  const isOne = remotes.length === 1;
  const title = isOne
    ? wordBatteryAlert(first).title
    : { pt: 'Controles com bateria fraca', en: 'Remote batteries low' };
  const subject = `${title[language]}: ${placeOf(remotes, language)}`;
  if (channel === 'email') return { subject, text: emailText(remotes, language) };
  return { subject, text: isOne ? smsForOne(first, language) : smsForSeveral(remotes, language) };
}
