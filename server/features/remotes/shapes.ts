import { remoteConditions } from '@concierge/rules';
import { z } from 'zod';
import { id, instant } from '../../http/shapes.ts';

const level = {
  battery_pct: z.int().nullable().describe('Null when the receiver reports only a flag, or was never heard'),
  low: z.boolean(),
};

export const remoteShape = z
  .object({
    id,
    unit_id: id,
    serial: z.string(),
    label: z.string().nullable().describe("The residents' name for it, or else the provider's"),
    battery_type: z.string().nullable(),
    ...level,
    condition: z
      .enum(remoteConditions)
      .describe(
        '`silent` when the last reading was not low and is over 14 days old; `unheard` before the first',
      ),
    last_seen: instant.nullable(),
    last_alert_at: instant.nullable(),
    alert_stands: z
      .boolean()
      .describe('Its last alert is not settled. This can outlast `low`, as after 19% and then 21%'),
    battery_changed_at: instant
      .nullable()
      .describe('When a resident said that the battery was changed. Null once the gate has read it since'),
    retired: z.boolean(),
  })
  .meta({ id: 'Remote' });

export const remoteDetailShape = remoteShape
  .extend({
    next_reminder_at: instant
      .nullable()
      .describe('A week after `last_alert_at`, while that is ahead. No alert comes before it'),
    replaced_at: instant.nullable(),
    history: z.object({
      from: instant,
      to: instant,
      readings: z
        .array(z.object({ at: instant, ...level }).meta({ id: 'BatteryReading' }))
        .describe(
          'Oldest first: the lowest and the last of each half day, and those around each replacement',
        ),
      alerts: z.array(instant),
      replacements: z.array(instant),
    }),
  })
  .meta({ id: 'RemoteDetail' });
