import { addDays, contactKind, dayOf, defaultTimeZone } from '@concierge/rules';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../../context.ts';
import { reviewSample } from './sampleIds.ts';

const { condominiumId, unitId, residentId, areaId, remoteId, visitorId, messageId } = reviewSample;

const resident = {
  unit_id: unitId,
  name: 'Alex Exemplo',
  document: 'EXEMPLO0001',
  moved_in_on: '2024-01-01',
};

const records = {
  [`condominiums/${condominiumId}`]: {
    name: 'Condomínio de Demonstração',
    status: 'active',
    reservations_enabled: true,
    qr_access_enabled: true,
    plate_rotation_city: true,
    concierge_phone: '0800 000 0000',
  },
  [`units/${unitId}`]: { condominium_id: condominiumId, label: 'Apto 101' },
};

const thingsToSee = {
  [`common-areas/${areaId}`]: {
    condominium_id: condominiumId,
    name: 'Salão de festas',
    slot_hours: 4,
    max_days_ahead: 60,
    cancel_cutoff_hours: 0,
  },
  [`remotes/${remoteId}`]: { unit_id: unitId, serial: 'RC-10101', label: 'Garagem' },
  [`visitors/${visitorId}`]: {
    unit_id: unitId,
    name: 'Maria Exemplo',
    document: 'EXEMPLO0002',
    valid_from: '2024-01-01T00:00',
    valid_until: '2099-01-01T00:00',
    recurring: true,
  },
  [`messages/${messageId}`]: {
    condominium_id: condominiumId,
    sender_role: 'manager',
    subject: 'Demonstração · Sample',
    body: 'Este condomínio é fictício, e nenhum operador recebe seus alarmes.\n\nThis condominium is invented, and no operator gets its alarms.',
  },
};

/**
 * Makes the sample home for the store reviewer's sign-in, through the provider API. With that sign-in turned off, the
 * sample resident loses their e-mail or phone, which ends the reviewers' sign-ins.
 */
export async function setUpReviewer(app: FastifyInstance, { db, clock, providerKey, reviewer }: Context) {
  const call = async (method: 'PUT' | 'POST', path: string, payload: object) => {
    const headers = { authorization: `Bearer ${providerKey}` };
    const reply = await app.inject({ method, url: `/provider/${path}`, headers, payload });
    if (reply.statusCode >= 300) throw new Error(`The reviewer's sample failed at ${path}: ${reply.body}`);
  };

  if (!reviewer) {
    const made = await db
      .selectFrom('residents')
      .select('id')
      .where('id', '=', residentId)
      .executeTakeFirst();
    if (made) await call('PUT', `residents/${residentId}`, { ...resident, email: null, phone: null });
    return;
  }

  const contacts = { email: null, phone: null, [contactKind(reviewer.identifier)]: reviewer.identifier };
  const person = { [`residents/${residentId}`]: { ...resident, ...contacts, moved_out: false } };
  for (const [path, body] of Object.entries({ ...records, ...person, ...thingsToSee }))
    await call('PUT', path, body);

  const yesterday = addDays(dayOf(clock.now(), defaultTimeZone), -1);
  const visit = { visitor_id: visitorId, unit_id: unitId, gate: 'Portaria', method: 'operator' };
  await call('POST', `condominiums/${condominiumId}/access-events`, {
    events: [
      { ...visit, direction: 'in', at: `${yesterday}T09:00` },
      { ...visit, direction: 'out', at: `${yesterday}T13:00` },
    ],
  });
  await call('POST', `condominiums/${condominiumId}/battery-readings`, {
    readings: [{ serial: 'RC-10101', battery_pct: 80, at: `${yesterday}T18:00` }],
  });
}
