import { z } from 'zod';
import { lineField, plainText } from './fields.ts';
import { problem } from './wording.ts';

export const vehicleTypes = ['car', 'motorcycle'] as const;
export type VehicleType = (typeof vehicleTypes)[number];

export const vehicleStatuses = ['active', 'removal_requested', 'removed'] as const;
export type VehicleStatus = (typeof vehicleStatuses)[number];

/** The older `ABC1234` or the Mercosul `ABC1D23`, typed in any case, with or without spaces and hyphens. */
export const plateField = plainText
  .overwrite((text) => text.replace(/[ -]/g, '').toUpperCase())
  .refine(
    (text) => /^[A-Z]{3}\d[A-Z\d]\d\d$/.test(text),
    problem({ pt: 'Use uma placa como ABC1234 ou ABC1D23.', en: 'Use a plate such as ABC1234 or ABC1D23.' }),
  );

export const vehicleSchema = z.object({
  plate: plateField,
  make: lineField(40),
  model: lineField(60),
  color: lineField(30),
  type: z.enum(vehicleTypes),
});

/** A plate in its Mercosul form. A vehicle keeps this identity when its older plate is exchanged. */
export function plateKey(plate: string): string {
  return plate.replace(/^(.{4})(\d)/, (_, start: string, digit: string) => start + 'ABCDEFGHIJ'[+digit]);
}

/** The local time from which the next day's rotation is announced. */
export const rotationAlertTime = '20:00';

/** The final digits that may not drive on each weekday, Sunday first. */
const restrictedDigits = [[], ['1', '2'], ['3', '4'], ['5', '6'], ['7', '8'], ['9', '0'], []];

export const digitsRestrictedOn = (weekday: number): string[] => restrictedDigits[weekday] ?? [];

/** 1 is Monday. */
export function restrictedWeekday(plate: string): number {
  return restrictedDigits.findIndex((digits) => digits.includes(plate.slice(-1)));
}
