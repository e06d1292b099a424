import type { AlertType } from '@concierge/rules';
import type { QueryClient } from '@tanstack/react-query';
import { withCacheOf } from '../cache/keepSaved';
import { correctRows, type RecordKind, recordQuery } from '../cache/recordKind';
import { recordKinds } from '../cache/records';
import { isWorthRetrying } from '../cache/retries';
import type { PushedAlert } from './pushChannel';

const kindOf: Record<AlertType, RecordKind> = {
  visitor_registered: recordKinds.visitor,
  remote_battery_low: recordKinds.remote,
  package_arrived: recordKinds.package,
  plate_rotation: recordKinds.vehicle,
  message: recordKinds.message,
};

const mostRecords = 10;

async function prefetch(client: QueryClient, alert: PushedAlert): Promise<void> {
  const { ref_id: id, record, resident_id: residentId } = alert;
  if (!id) return;
  const kind = kindOf[alert.type];
  try {
    await client.query(recordQuery(kind, id, { residentId }));
  } catch (error) {
    if (!record || !isWorthRetrying(error)) return;
    // The alert carries a few fields, such as a battery's level. They correct the copies that are older than it.
    const asOf = Date.parse(alert.stood_again_at ?? alert.created_at);
    correctRows(client, kind, { ...record, id }, asOf);
    client.setQueriesData<object>(
      {
        queryKey: kind.detailKey(id),
        type: 'inactive',
        predicate: ({ state }) => state.dataUpdatedAt < asOf,
      },
      (saved) => saved && { ...saved, ...record },
      { updatedAt: asOf },
    );
  }
}

/** Fetches what a resident's new alerts are about, so that one tapped offline does not open on an older copy. */
export async function prefetchRecords(residentId: string, newestFirst: PushedAlert[]): Promise<void> {
  if (newestFirst.length === 0) return;
  await withCacheOf(residentId, (client) =>
    Promise.all(newestFirst.slice(0, mostRecords).map((alert) => prefetch(client, alert))),
  );
}
