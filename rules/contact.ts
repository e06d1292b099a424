import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { plainSpelling } from './plainSpelling.ts';

/** The E.164 form of a phone number in any usual Brazilian spelling, or of a foreign one written with `+`. */
export function normalizePhone(typed: string): string | undefined {
  const plain = plainSpelling(typed);
  if (/[^\d ()+.-]/.test(plain)) return undefined;
  const phone = parsePhoneNumberFromString(plain.replace(/[^\d+]/g, ''), 'BR');
  if (!phone?.isValid()) return undefined;
  if (phone.country !== 'BR') return phone.number;
  // Mobile numbers gained a leading 9, which old lists and WhatsApp still leave out.
  const national = phone.nationalNumber.replace(/^([1-9]{2})([6-9]\d{7})$/, '$19$2');
  return national.length >= 10 ? `+55${national}` : undefined;
}

/** False for a stored Brazilian number that is not a mobile's, where a text would be lost without a word. */
export const canGetSms = (phone: string) => !phone.startsWith('+55') || /^\+55\d\d9\d{8}$/.test(phone);

/**
 * What to give the dialler. Most Brazilian carriers do not connect an area code and number alone, so those go in
 * international form. Service numbers, such as 0800 and 4004, work only as they are. No area code ends in 0.
 */
export function numberToDial(typed: string): string {
  const international = normalizePhone(typed);
  if (!international) return typed.replace(/[^\d+]/g, '');
  return international.replace(/^\+55(?=\d0)/, '0');
}

/** `(11) 98765-4321` for a Brazilian number, the international form for any other. */
export function formatPhone(stored: string): string {
  const phone = parsePhoneNumberFromString(stored);
  if (!phone) return stored;
  return phone.country === 'BR' ? phone.formatNational() : phone.formatInternational();
}
