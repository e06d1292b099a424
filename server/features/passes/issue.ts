import { randomBytes, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { CurrentResident } from '../../context.ts';
import type { Db, Tx } from '../../database/tables.ts';
import { ApiError, featureOff, invalid, notFound } from '../../http/errors.ts';
import { lockResident, lockUnit } from '../buildings/locks.ts';
import { visitorInPath } from '../visitors/lookups.ts';
import { visitorCancelled } from '../visitors/saveVisitor.ts';
import { entrance, isNamed } from './areas.ts';

const visitorExpired = () =>
  new ApiError(409, 'visitor_expired', {
    pt: 'A autorização deste visitante expirou. Convide-o de novo para enviar um QR code.',
    en: 'This visitor has expired. Invite them again to send a QR code.',
  });

async function areaNamed(db: Db, condominiumId: string, text: string) {
  const commonAreas = await db
    .selectFrom('common_areas')
    .select(['id', 'name'])
    .where('condominium_id', '=', condominiumId)
    .execute();
  const area = [entrance, ...commonAreas].find((known) => isNamed(known, text));
  if (!area) throw invalid({ area: { pt: 'Área desconhecida.', en: 'Unknown area.' } });
  return area;
}

/** Gives the resident's own pass for that area while it still works, or else a new one. */
export async function issuePass(
  tx: Tx,
  resident: CurrentResident,
  visitorId: string,
  areaText: string | null,
  now: Date,
) {
  if (!resident.qr_access_enabled) throw featureOff();
  // A departure or an edit that voids passes either comes first, or sees this one.
  await lockResident(tx, resident);
  await lockUnit(tx, resident.unit_id);
  const visitor = await visitorInPath(tx, resident, visitorId, now);
  if (visitor.status === 'cancelled') throw visitorCancelled();
  if (visitor.status === 'expired') throw visitorExpired();
  const area = await areaNamed(tx, resident.condominium_id, areaText ?? entrance.name);

  const shown_to = sql<string[]>`array[${resident.id}::uuid]`;
  const owner = { visitor_id: visitorId, shown_to, area_id: area.id };
  const working = await tx
    .selectFrom('access_passes')
    .selectAll()
    .where((row) => row.and({ ...owner, void_reason: null, ...(!visitor.recurring && { used_at: null }) }))
    .orderBy('created_at', 'desc')
    .executeTakeFirst();
  const pass =
    working ??
    (await tx
      .insertInto('access_passes')
      // Hexadecimal, because gate readers that act as keyboards garble symbols and letter case.
      .values({ ...owner, id: randomUUID(), code: randomBytes(16).toString('hex'), created_at: now })
      .returningAll()
      .executeTakeFirstOrThrow());
  return { ...pass, area: area.name, expires_at: visitor.valid_until };
}

/** A pass that this resident was shown. */
export async function ownPass(db: Db, resident: CurrentResident, id: string, now: Date) {
  const pass = await db
    .selectFrom('access_passes')
    .selectAll()
    .where('id', '=', id)
    .where(sql<boolean>`${resident.id}::uuid = any(shown_to)`)
    .executeTakeFirstOrThrow(notFound);
  const visitor = await visitorInPath(db, resident, pass.visitor_id, now);
  const area = await areaNamed(db, resident.condominium_id, pass.area_id ?? entrance.name);
  return { ...pass, area: area.name, expires_at: visitor.valid_until };
}
