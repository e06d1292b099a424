export * from './alerts.ts';
export * from './battery.ts';
export * from './calendar.ts';
export * from './contact.ts';
export * from './formats.ts';
export * from './links.ts';
export * from './panic.ts';
export * from './identity.ts';
export * from './periodBuckets.ts';
export * from './periods.ts';
export * from './photos.ts';
export * from './plainSpelling.ts';
export * from './search.ts';
export * from './visitorStatus.ts';
export * from './visits.ts';
export * from './wording.ts';

// These files use zod. Exporting by name lets the app load them on first use; `export *` would load them at its start.
export {
  remoteSchema,
  residentChangesSchema,
  residentSchema,
  serialField,
  serialKey,
  unitSchema,
} from './buildings.ts';
export {
  anyDayField,
  blankable,
  dayField,
  documentField,
  emailField,
  identifierField,
  idField,
  instantField,
  lineField,
  nameField,
  paragraph,
  phoneField,
  plainText,
  supportedDays,
} from './fields.ts';
export {
  incidentSchema,
  messageNewsMs,
  messageSchema,
  packageSchema,
  type SenderRole,
  senderRoles,
} from './notices.ts';
export {
  maxOccurrencePhotos,
  occurrenceHandlingSchema,
  occurrenceSchema,
  type OccurrenceStatus,
  occurrenceStatuses,
  type OccurrenceType,
  occurrenceTypes,
} from './occurrences.ts';
export { panicSchema } from './panicSchema.ts';
export { type ContactKind, contactKind, contactKinds, profileSchema } from './profile.ts';
export {
  canCancel,
  commonAreaSchema,
  maxFutureReservations,
  reservationSchema,
  type ReservationStatus,
  reservationStatuses,
} from './reservations.ts';
export { codeCheckSchema, codeField, codeRequestSchema } from './signIn.ts';
export {
  digitsRestrictedOn,
  plateField,
  plateKey,
  restrictedWeekday,
  rotationAlertTime,
  vehicleSchema,
  type VehicleStatus,
  vehicleStatuses,
  type VehicleType,
  vehicleTypes,
} from './vehicles.ts';
export {
  mainEntrance,
  maxVisitorDays,
  validityOfDays,
  validityProblem,
  visitorFormEndingFromToday,
  visitorFormSchema,
  visitorSchema,
} from './visitors.ts';
export * from './visitNotes.ts';
