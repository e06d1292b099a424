import { savedCopyChars, writeSavedCopy } from './savedCopy';

const query = (queryKey, data, state = {}) => ({ queryKey, state: { data, dataUpdatedAt: 1, ...state } });
const saved = (...queries) => JSON.parse(writeSavedCopy({ clientState: { queries } })).clientState.queries;

test('keeps the first page of a list, even when its last refresh failed', () => {
  const data = { pages: ['first', 'second'], pageParams: [null, 'cursor'] };
  const [{ state }] = saved(query(['infinite', '/alerts'], data, { status: 'error', error: new Error() }));
  expect(state).toMatchObject({
    data: { pages: ['first'], pageParams: [null] },
    status: 'success',
    error: null,
  });
});

test('past the size limit, keeps the most recently fetched that fit', () => {
  const sized = (path, share, dataUpdatedAt) =>
    query([path], 'x'.repeat(savedCopyChars * share), { dataUpdatedAt });
  const kept = saved(
    sized('/small', 0.1, 1),
    sized('/older', 0.5, 2),
    sized('/newer', 0.5, 3),
    sized('/huge', 2, 4),
  );
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['/newer', '/small']);
});
