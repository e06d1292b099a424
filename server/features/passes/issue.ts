import { randomBytes } from 'node:crypto';
import type { Context, CurrentResident } from '../../context.ts';
import { ApiError, featureOff, invalid } from '../../http/errors.ts';
import { visitorInPath } from '../visitors/lookups.ts';
import { visitorCancelled } from '../visitors/saveVisitor.ts';
import { entrance, isNamed } from './areas.ts';

const visitorExpired = () =>
  new ApiError(409, 'visitor_expired', {
    pt: 'A autorização deste visitante expirou. Edite as datas para enviar um QR code.',
    en: 'This visitor has expired. Edit the dates to send a QR code.',
  });

export async function issuePass(
  { db, clock }: Context,
  resident: CurrentResident,
  wanted: { id: string; visitor_id: string; area: string | null },
) {
  const { id, visitor_id } = wanted;
  if (!resident.qr_access_enabled) throw featureOff();
  const visitor = await visitorInPath(db, resident, visitor_id, clock.now());
  if (visitor.status === 'cancelled') throw visitorCancelled();
  if (visitor.status === 'expired') throw visitorExpired();

  const commonAreas = await db
    .selectFrom('common_areas')
    .select(['id', 'name'])
    .where('condominium_id', '=', resident.condominium_id)
    .execute();
  const area = [entrance, ...commonAreas].find((known) => isNamed(known, wanted.area ?? entrance.name));
  if (!area) throw invalid({ area: { pt: 'Área desconhecida.', en: 'Unknown area.' } });

  // Hexadecimal, because gate readers that act as keyboards garble symbols and letter case.
  const code = randomBytes(16).toString('hex');
  await db
    .insertInto('access_passes')
    .values({ id, visitor_id, code, area_id: area.id, created_at: clock.now() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  const pass = await db
    .selectFrom('access_passes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return { ...pass, area: area.name, expires_at: visitor.valid_until };
}
