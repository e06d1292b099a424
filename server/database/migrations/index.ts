// Migrations run in the order of these names. One that has been released never changes.
export { m0001Accounts } from './0001Accounts.ts';
export { m0002Remotes } from './0002Remotes.ts';
export { m0003Visits } from './0003Visits.ts';
export { m0004Passes } from './0004Passes.ts';
export { m0005Photos } from './0005Photos.ts';
export { m0006Notices } from './0006Notices.ts';
export { m0007Reservations } from './0007Reservations.ts';
export { m0008Vehicles } from './0008Vehicles.ts';
export { m0009Occurrences } from './0009Occurrences.ts';
export { m0010StaffLists } from './0010StaffLists.ts';
