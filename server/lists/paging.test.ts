import Fastify from 'fastify';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { serverForFile } from '../testing/suite.ts';
import { applyContract } from '../http/contract.ts';
import { listOf, newestFirst } from './paging.ts';
import { id, instant } from '../http/shapes.ts';

const { db } = await serverForFile();

const text = 'Zoë said "oi" \\ \n\u0001 🏠';
const idOf = (number) => `00000000-0000-0000-0000-${String(number).padStart(12, '0')}`;

/** Five notes, stored out of order. Numbers 2 and 3 share an instant, as do 4 and 5. */
const notes = db
  .selectFrom(
    sql`(
      select ('00000000-0000-0000-0000-00000000000' || n)::uuid as id, ${text}::text as text, 'hidden' as secret,
        '2026-03-01 09:00:00.12-03'::timestamptz + n / 2 * interval '1 day' as written_at, null::timestamptz as read_at
      from unnest('{3,1,5,2,4}'::int[]) as n
    )`.as('notes'),
  )
  .selectAll();

const noteShape = z.object({ id, text: z.string(), written_at: instant, read_at: instant.nullable() });
const pageOfNotes = (shape, paging) => newestFirst(db, shape, notes, ['written_at', 'id'], paging);

test("an item holds the shape's fields alone, with texts and instants as every other reply has them", async () => {
  const page = await pageOfNotes(noteShape, { limit: 1 });
  expect(JSON.parse(page.json)).toEqual({
    items: [{ id: idOf(5), text, written_at: '2026-03-03T12:00:00.120Z', read_at: null }],
    next_cursor: page.next_cursor,
  });
});

test.each([1, 2, 4, 5, 6])('pages of %i give each row once, though no item shows its time', async (limit) => {
  const pages = [];
  do pages.push(await pageOfNotes(z.object({ id }), { limit, cursor: pages.at(-1)?.next_cursor }));
  while (pages.at(-1).next_cursor);
  expect(pages.flatMap((page) => page.items)).toEqual([5, 4, 3, 2, 1].map((n) => ({ id: idOf(n) })));
  expect(pages).toHaveLength(Math.ceil(5 / limit));
});

test("a page that was read with more fields than its route's schema sends only the schema's", async () => {
  await using app = Fastify();
  await applyContract(app);
  app.get('/', { schema: { response: { 200: listOf(z.object({ id })) } } }, () =>
    pageOfNotes(noteShape.extend({ secret: z.string() }), { limit: 1 }),
  );
  expect((await app.inject('/')).json()).toEqual({
    items: [{ id: idOf(5) }],
    next_cursor: expect.any(String),
  });
});
