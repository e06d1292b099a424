import { randomUUID } from 'node:crypto';
import { createCaller, ok } from './caller.ts';

export const testProviderKey = 'a-provider-key-that-only-tests-use';

/** Makes buildings and people through the provider API, and signs them in with the code that `lastCode` reads. */
export function createBuilders(url, lastCode) {
  const anyone = createCaller(url, { 'accept-language': 'en' });
  const provider = createCaller(`${url}/provider`, { authorization: `Bearer ${testProviderKey}` });

  /** The stored record, with an `update` that sends it again with changes. */
  const put = async (kind, fields) => {
    const id = fields.id ?? randomUUID();
    const stored = await ok(provider.put(`/${kind}/${id}`, fields));
    return { ...stored, update: (changes) => ok(provider.put(`/${kind}/${id}`, { ...fields, ...changes })) };
  };

  const addCondominium = (fields = {}) =>
    put('condominiums', {
      name: 'Residencial Aurora',
      status: 'active',
      reservations_enabled: true,
      qr_access_enabled: true,
      concierge_phone: '+551130000000',
      plate_rotation_city: true,
      ...fields,
    });

  const addUnit = (condominium, fields = {}) =>
    put('units', { condominium_id: condominium.id, label: 'Bloco B 304', ...fields });

  const callerFor = (token, residentId?) =>
    createCaller(url, {
      authorization: `Bearer ${token}`,
      'accept-language': 'en',
      ...(residentId && { 'x-resident-id': residentId }),
    });

  const signIn = async (typed) => {
    const { identifier } = await ok(anyone.post('/auth/code', { identifier: typed }));
    const { token } = await ok(anyone.post('/auth/verify', { identifier, code: await lastCode(identifier) }));
    return token;
  };

  /** A resident since 2015, signed in: with `token`, and `api` to call as them in English. */
  const addResident = async (unit, fields = {}) => {
    const resident = await put('residents', {
      unit_id: unit.id,
      name: 'Ana Ribeiro',
      document: '12345678900',
      email: `${randomUUID().slice(0, 13)}@example.com`,
      moved_in_on: '2015-01-01',
      ...fields,
    });
    const token = await signIn(resident.email ?? resident.phone);
    return { ...resident, token, api: callerFor(token, resident.id) };
  };

  /** A new condominium with one unit and one signed-in resident. */
  const addHome = async (fields = {}) => {
    const condominium = await addCondominium(fields.condominium);
    const unit = await addUnit(condominium, fields.unit);
    const resident = await addResident(unit, fields.resident);
    return { condominium, unit, resident, api: resident.api };
  };

  const addRemote = (unit, fields = {}) =>
    put('remotes', { unit_id: unit.id, serial: `RC-${randomUUID().slice(0, 8)}`, ...fields });

  /** Open from 8:00 to midnight, in slots of 4 hours. */
  const addCommonArea = (condominium, fields = {}) =>
    put('common-areas', {
      condominium_id: condominium.id,
      name: 'Salão de festas',
      slot_hours: 4,
      max_days_ahead: 60,
      cancel_cutoff_hours: 24,
      ...fields,
    });

  const addVehicle = (resident, fields = {}) =>
    resident.api.post('/vehicles', {
      plate: 'ABC1D23',
      make: 'Fiat',
      model: 'Argo',
      color: 'Prata',
      type: 'car',
      ...fields,
    });

  const reportBattery = (condominium, readings) =>
    provider.post(`/condominiums/${condominium.id}/battery-readings`, { readings });

  return {
    url,
    anyone,
    provider,
    put,
    callerFor,
    signIn,
    lastCode,
    addCondominium,
    addUnit,
    addResident,
    addHome,
    addRemote,
    addCommonArea,
    addVehicle,
    reportBattery,
  };
}
