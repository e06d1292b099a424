import type { Feature } from '@concierge/ui';
import { account } from './account';
import { entries } from './entries';
import { inbox } from './inbox';
import { occurrences } from './occurrences';
import { messages } from './messages';
import { packages } from './packages';
import { panic } from './panic';
import { profile } from './profile';
import { remotes } from './remotes';
import { reports } from './reports';
import { reservations } from './reservations';
import { vehicles } from './vehicles';
import { visitors } from './visitors';

export const features: Feature[] = [
  // Home shows cards and tiles in this order: account, panic, inbox, remotes, visitors, entries, reports,
  // occurrences, reservations, vehicles, profile.
  account,
  panic,
  inbox,
  messages,
  packages,
  remotes,
  visitors,
  entries,
  reports,
  occurrences,
  reservations,
  vehicles,
  profile,
];
