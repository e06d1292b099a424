import { QueryClient } from '@tanstack/react-query';
import { recordQuery } from './recordKind';

test.each([
  ['corrects a list that came before it was asked for', -1_000, 15],
  ['leaves a list that came while it was on its way', 1_000, 100],
])("a record's slow reply %s", async (_name, listAfterMs, level) => {
  const now = jest.spyOn(Date, 'now').mockReturnValue(10_000);
  const client = new QueryClient();
  const kind = {
    listKey: () => ['/remotes'],
    detailKey: (id) => [`/remotes/${id}`],
    async fetch(id) {
      now.mockReturnValue(15_000);
      return { id, battery_pct: 15, history: [] };
    },
  };
  const list = { items: [{ id: 'car', battery_pct: 100 }] };
  client.setQueryData(['/remotes'], list, { updatedAt: 10_000 + listAfterMs });
  await client.query(recordQuery(kind, 'car'));
  now.mockRestore();
  expect(client.getQueryData(['/remotes']).items).toEqual([{ id: 'car', battery_pct: level }]);
  client.clear();
});
