import { dayMs, hourMs, minuteMs } from './calendar.ts';
import type { Wording } from './wording.ts';

/** A second entry, or a second exit, this soon after the first is the entrance's other gate. */
export const secondGateMs = 10 * minuteMs;
/** Of opposite reads this close together, one may be a face reader catching someone who goes the other way. */
export const strayReadMs = 15_000;
/** An exit later than this closes nothing. */
export const longestStayMs = 30 * dayMs;
/** An open visit this old lost its exit, and a closed one longer than this may be two missed events. */
export const believableStayMs = 24 * hourMs;

export const maxExportRows = 50_000;

export const directions = ['in', 'out'] as const;
export type Direction = (typeof directions)[number];

export const accessMethods = ['tag', 'remote', 'face', 'qr', 'operator'] as const;
export type AccessMethod = (typeof accessMethods)[number];

export const visitStates = ['left', 'inside', 'no_exit'] as const;
export type VisitState = (typeof visitStates)[number];

export const attendances = ['came', 'expected', 'did_not_come', 'no_exit'] as const;
export type Attendance = (typeof attendances)[number];

export const directionNames: Record<Direction, Wording> = {
  in: { pt: 'Entrada', en: 'Entry' },
  out: { pt: 'Saída', en: 'Exit' },
};

export const methodNames: Record<AccessMethod, Wording> = {
  tag: { pt: 'Tag', en: 'Tag' },
  remote: { pt: 'Controle remoto', en: 'Remote' },
  face: { pt: 'Reconhecimento facial', en: 'Facial recognition' },
  qr: { pt: 'QR code', en: 'QR code' },
  operator: { pt: 'Operador', en: 'Operator' },
};

export const visitStateNames: Record<VisitState, Wording> = {
  left: { pt: 'Saiu', en: 'Left' },
  inside: { pt: 'No local agora', en: 'Inside now' },
  no_exit: { pt: 'Sem saída registrada', en: 'No exit recorded' },
};

export const attendanceNames: Record<Attendance, Wording> = {
  came: { pt: 'Veio', en: 'Came' },
  expected: { pt: 'Visita esperada', en: 'Expected' },
  // The gate may have been down, so this does not say that they stayed away.
  did_not_come: { pt: 'Sem entrada registrada', en: 'No entry recorded' },
  no_exit: visitStateNames.no_exit,
};

export const longStayName: Wording = { pt: 'Mais de 24 h', en: 'Over 24 h' };

/** Why a day of a visitor's statement is to check. */
export const checkReasons = ['no_exit', 'no_entry', 'long_stay', 'name_only', 'unit_unsure'] as const;
export type CheckReason = (typeof checkReasons)[number];

export const checkReasonNames: Record<CheckReason, Wording> = {
  no_exit: visitStateNames.no_exit,
  no_entry: attendanceNames.did_not_come,
  long_stay: { pt: 'Estadia de mais de 24 h', en: 'Stay over 24 h' },
  name_only: { pt: 'Entrada liberada só pelo nome', en: 'Let in by name alone' },
  unit_unsure: { pt: 'Pode ter ido a outra unidade', en: 'May have gone to another unit' },
};

export const unitUnsureHint: Wording = {
  pt: 'Entrar com o QR code tiraria a dúvida.',
  en: 'Entering by QR code would settle it.',
};
