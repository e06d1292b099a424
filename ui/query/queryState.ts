import { useOnline } from '@concierge/device';
import { asFailure } from '../feedback/failure';

/** The part of a TanStack Query result that the scaffolds read. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused?: boolean;
  refetch: (options?: { cancelRefetch: boolean }) => Promise<unknown>;
}

/** The data worth showing, and whether the server is out of reach. */
export function useQueryView<Data>({ data, error, isPaused }: QueryState<Data>) {
  const online = useOnline();
  const failure = asFailure(error);
  // Asking again would get the same answer.
  const refused = failure.status === 404 || failure.code === 'feature_off' || failure.code === 'invalid';
  return {
    refused,
    // A saved copy of something that the server now denies would mislead.
    data: refused ? undefined : data,
    offline: !online || !!isPaused || !!failure.offline,
  };
}
