import { itemsOf, listRows } from './listRows';

test('a day that spans two pages has one heading, and an item on both shows once', () => {
  const [a, b, c, d] = [
    { id: 'a', day: '2026-03-11' },
    { id: 'b', day: '2026-03-10' },
    { id: 'c', day: '2026-03-10' },
    { id: 'd', day: '2026-03-08' },
  ];
  const items = itemsOf({ pages: [{ items: [a, b] }, { items: [b, c, d] }] });
  const rows = listRows(
    items,
    ({ id }) => id,
    ({ day }) => day,
  );
  expect(rows.map((row) => row.day ?? row.item.id)).toEqual([
    '2026-03-11',
    'a',
    '2026-03-10',
    'b',
    'c',
    '2026-03-08',
    'd',
  ]);
});
