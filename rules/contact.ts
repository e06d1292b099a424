import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** The E.164 form of a phone number in any usual Brazilian spelling, or of a foreign one written with `+`. */
export function normalizePhone(typed: string): string | undefined {
  if (/[^\d\s()+.\-\u2010-\u2015\u202a-\u202e]/.test(typed)) return undefined;
  const phone = parsePhoneNumberFromString(typed.replace(/[^\d+]/g, ''), 'BR');
  if (!phone?.isValid()) return undefined;
  if (phone.country !== 'BR') return phone.number;
  // Mobile numbers gained a leading 9, which old lists and WhatsApp still leave out.
  const national = phone.nationalNumber.replace(/^([1-9]{2})([89]\d{7})$/, '$19$2');
  return national.length >= 10 ? `+55${national}` : undefined;
}

/** `(11) 98765-4321` for a Brazilian number, the international form for any other. */
export function formatPhone(stored: string): string {
  const phone = parsePhoneNumberFromString(stored);
  if (!phone) return stored;
  return phone.country === 'BR' ? phone.formatNational() : phone.formatInternational();
}
