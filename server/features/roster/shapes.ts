import { z } from 'zod';

export const rosterBody = z.object({
  csv: z.string(),
  moved_in_on: z
    .string()
    .optional()
    .describe("For a unit's first residents, where their rows have no move-in date; day first, or ISO"),
  missing: z
    .enum(['remove', 'keep'])
    .optional()
    .describe('What to do with the residents and remotes that a listed unit no longer has in the file'),
  dry_run: z.boolean().default(false),
});

const counts = z.object({ added: z.int(), changed: z.int(), unchanged: z.int() });
const names = z.array(z.string());

export const rosterReply = z.object({
  held: z
    .array(z.object({ unit: z.string(), names, reason: z.string().describe('Why, and what to do') }))
    .describe(
      'Units to which nobody was added, since it is not known whether the people named still live there',
    ),
  changes: z
    .array(z.object({ unit: z.string(), lines: z.array(z.string()) }))
    .describe('In words, for each unit: who comes, who goes, and what that cancels'),
  units: counts,
  residents: counts,
  remotes: counts,
  notes: z.array(z.string()),
});
export type RosterReply = z.infer<typeof rosterReply>;
