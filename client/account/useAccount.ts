import { createContext, use } from 'react';
import { ownRecords, type ResidentRecord } from './residentRecords';

export type AccountStatus = 'loading' | 'signed_out' | 'unreachable' | 'not_enabled' | 'pick_unit' | 'ready';

export interface Account {
  status: AccountStatus;
  /** Every record of the account, those in suspended condominiums too. */
  residents: ResidentRecord[];
  /** Asks the server again. */
  retry(): Promise<void>;
}

export const AccountContext = createContext<Account | null>(null);
export const ResidentContext = createContext<ResidentRecord | undefined>(undefined);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount needs a ClientProvider above it.');
  return account;
}

/** The chosen record, with its unit and condominium. For screens that show once the account is `ready`. */
export function useResident(): ResidentRecord {
  const resident = use(ResidentContext);
  if (!resident) throw new Error('useResident was called before a unit was chosen.');
  return resident;
}

/** The chosen person's record in each of their units. */
export function useOwnRecords(): ResidentRecord[] {
  return ownRecords(useAccount().residents, useResident().id);
}
