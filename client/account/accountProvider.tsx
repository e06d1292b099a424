import { useSession } from '@concierge/state';
import { type PropsWithChildren, useEffect, useState } from 'react';
import { keepSaved } from '../cache/keepSaved';
import { accountPath, queryClient, refreshLists } from '../cache/queryClient';
import { getGetMeQueryOptions, useGetMe } from '../generated';
import { openSocket } from '../live/socket';
import { isEnabled, accountStatusOf } from './residentRecords';
import { AccountContext, type AccountStatus, ResidentContext } from './useAccount';

/** How long a start waits to hear of a suspension before it trusts the saved account. Panic must not wait long. */
const patienceMs = 1_500;

/** True once the saved copies are in the cache and the server has had its chance to answer. */
function useStarted(token: string | null): boolean {
  const [startedFor, setStartedFor] = useState<string>();
  useEffect(() => {
    if (!token) return;
    const saved = keepSaved();
    let timer: ReturnType<typeof setTimeout>;
    const patience = new Promise((resolve) => (timer = setTimeout(resolve, patienceMs)));
    void saved.restored
      .then(() => Promise.race([queryClient.query(getGetMeQueryOptions()), patience]))
      .catch(() => undefined)
      .then(() => setStartedFor(token));
    return () => {
      clearTimeout(timer);
      saved.stop();
    };
  }, [token]);
  return startedFor === token;
}

const retry = () => refreshLists(accountPath);

export function AccountProvider({ children }: PropsWithChildren) {
  const { ready, token, residentId, chooseResident } = useSession();
  const started = useStarted(token);
  // `useStarted` has just fetched the account, so this need not fetch it again.
  const me = useGetMe({ query: { enabled: started, staleTime: patienceMs } });
  const residents = started ? me.data?.residents : undefined;
  const access = residents && accountStatusOf(residents, residentId);
  const chosen = access?.resident;

  useEffect(() => {
    if (chosen && chosen.id !== residentId) chooseResident(chosen.id);
  }, [chosen, residentId, chooseResident]);

  const listening = residents?.some(isEnabled);
  useEffect(() => (listening ? openSocket() : undefined), [listening, token]);

  // Screens that are on their way out render once more after the account is gone.
  const [resident, setResident] = useState(chosen);
  if (chosen && chosen !== resident) setResident(chosen);

  let status: AccountStatus = 'loading';
  if (ready && !token) status = 'signed_out';
  else if (access && (!chosen || chosen.id === residentId)) status = access.status;
  else if (started && !access && me.errorUpdateCount > 0) status = 'unreachable';

  const account = { status, residents: residents ?? [], retry };
  return (
    <AccountContext value={account}>
      <ResidentContext value={resident}>{children}</ResidentContext>
    </AccountContext>
  );
}
