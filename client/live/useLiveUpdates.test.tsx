import { saveSignIn } from '@concierge/state';
import '@testing/app';
import { renderHook } from '@testing-library/react-native';
import { queryClient } from '../cache/queryClient';
import { emitFrame } from './frames';
import { useLiveUpdates } from './useLiveUpdates';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("a crowd's change is fetched within its spread, and alerts and the household's own changes at once", async () => {
  await saveSignIn({ token: 'unused', residentId: 'ana' });
  await renderHook(() => useLiveUpdates([{ follows: { alerts: ['/alerts'], passages: ['/access-logs'] } }]));
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const paths = ['/alerts', '/access-logs'];
  const change = (topics, spread_ms?) =>
    emitFrame({ type: 'changed', resident_id: 'ana', topics, spread_ms });
  async function staleAfter(ms) {
    for (const path of paths) queryClient.setQueryData([path], {});
    await jest.advanceTimersByTimeAsync(ms);
    return paths.filter((path) => queryClient.getQueryState([path]).isInvalidated);
  }

  change(['passages', 'alerts'], 10_000);
  expect(await staleAfter(100)).toEqual(['/alerts']);
  expect(await staleAfter(4_900)).toEqual([]);
  expect(await staleAfter(100)).toEqual(['/access-logs']);

  change(['passages'], 10_000);
  change(['passages']);
  expect(await staleAfter(100)).toEqual(['/access-logs']);
  expect(await staleAfter(10_000)).toEqual([]);
});
