export * from './alerts.ts';
export * from './battery.ts';
export * from './calendar.ts';
export * from './contact.ts';
export * from './fields.ts';
export * from './formats.ts';
export * from './signIn.ts';
export * from './wording.ts';
