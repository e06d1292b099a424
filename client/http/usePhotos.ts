import { minuteMs } from '@concierge/rules';
import { useQueries, type UseQueryOptions } from '@tanstack/react-query';
import { request } from './request';

async function fetchPhoto(url: string, signal: AbortSignal): Promise<string> {
  const photo = await request<Blob>({ url, signal, responseType: 'blob' });
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(photo);
  });
}

/**
 * For each of the server's photo paths, what to spread on `Photo`: its `uri` once it has come, or `retry` when it failed.
 * Photos need the sign-in, so they travel like any other request, and are kept in memory only.
 */
export function usePhotos(paths: readonly string[]): { uri?: string; retry?: () => void }[] {
  return useQueries({
    queries: paths.map((path): UseQueryOptions<string> => ({
      queryKey: ['photo', path],
      queryFn: ({ signal }) => fetchPhoto(path, signal),
      // A path's photo never changes, but one that failed is asked for again.
      staleTime: ({ state }) => (state.data ? 'static' : 0),
      gcTime: 10 * minuteMs,
      meta: { saved: false },
    })),
  }).map(({ data, isError, refetch }) => (isError ? { retry: () => void refetch() } : { uri: data }));
}
