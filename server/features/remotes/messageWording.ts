import { formatPhone, type Language, type MessageChannel } from '@concierge/rules';
import { oneSms } from '../../sms.ts';
import { type BatteryAlertParams, wordBatteryAlert } from './alertWording.ts';

interface Facts extends BatteryAlertParams {
  unit: string;
  condominium: string;
  concierge_phone: string;
  language: Language;
}

function smsText({ label, serial, unit, battery_type, battery_pct, language }: Facts): string {
  const level = battery_pct === null ? '' : ` (${battery_pct}%)`;
  const compose = (...[name, code, place, type]: string[]) => {
    const remote = name ? `${name} (${code})` : code;
    const battery = type ? ` (${type})` : '';
    return language === 'pt'
      ? `${place}: controle ${remote} com bateria fraca${level}. Troque a bateria${battery} ou fale com a portaria.`
      : `${place}: remote ${remote} has a low battery${level}. Replace the battery${battery} or call the concierge.`;
  };
  return oneSms(compose, label ?? '', serial, unit, battery_type ?? '');
}

function emailClosing({ concierge_phone, language }: Facts): string[] {
  const phone = formatPhone(concierge_phone);
  return language === 'pt'
    ? [
        `Se precisar de ajuda, ligue para a portaria: ${phone}.`,
        'Você recebeu este e-mail porque o aviso não foi lido no aplicativo. Para não receber outros, desligue o aviso de bateria em Perfil.',
      ]
    : [
        `If you need help, call the concierge on ${phone}.`,
        'You got this e-mail because the alert was not read in the app. To get no more, turn off the battery alert in Profile.',
      ];
}

/** An unread battery alert as an e-mail or as one SMS. Neither holds a link or a code. */
export function wordMessage(facts: Facts, channel: MessageChannel): { subject: string; text: string } {
  const { condominium, unit, language } = facts;
  const { title, body } = wordBatteryAlert(facts);
  const email = () => [`${condominium}, ${unit}`, body[language], ...emailClosing(facts)].join('\n\n');
  return { subject: `${title[language]}: ${unit}`, text: channel === 'sms' ? smsText(facts) : email() };
}
