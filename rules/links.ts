import type { OccurrenceType } from './occurrences.ts';

/** Every screen's address. Features reach each other through these and never by import. */
export const links = {
  home: '/',
  inbox: '/inbox',
  profile: '/profile',
  panic: '/panic',

  remotes: '/remotes',
  remote: (id: string) => `/remotes/${id}`,
  nameRemote: (id: string) => `/remotes/name/${id}`,

  visitors: '/visitors',
  newVisitor: '/visitors/new',
  inviteAgain: (pastVisitorId: string) => `/visitors/new?again=${pastVisitorId}`,
  visitor: (id: string) => `/visitors/${id}`,
  editVisitor: (id: string) => `/visitors/${id}/edit`,

  reports: '/reports',
  visitorReport: (visitorId: string) => `/reports/visitor/${visitorId}`,
  entries: '/entries',

  occurrences: '/occurrences',
  newOccurrence: '/occurrences/new',
  filledOccurrence: (fields: { type: OccurrenceType; subject: string; body: string }) =>
    `/occurrences/new?${new URLSearchParams(fields).toString()}`,
  occurrence: (id: string) => `/occurrences/${id}`,

  reservations: '/reservations',
  newReservation: '/reservations/new',
  bookArea: (areaId: string) => `/reservations/new/${areaId}`,
  reservation: (id: string) => `/reservations/${id}`,

  vehicles: '/vehicles',
  newVehicle: '/vehicles/new',
  vehicle: (id: string) => `/vehicles/${id}`,
  editVehicle: (id: string) => `/vehicles/${id}/edit`,

  packages: '/packages',
  package: (id: string) => `/packages/${id}`,
  messages: '/messages',
  message: (id: string) => `/messages/${id}`,
  thread: (senderRole: string) => `/messages/from/${senderRole}`,
} as const;
