import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { addDays, dayOf, defaultTimeZone } from '@concierge/rules';
import sharp from 'sharp';
import { addSampleData } from '../demo/addSampleData.ts';
import { sample } from '../demo/cast.ts';
import { createCaller, ok } from './caller.ts';
import { testProviderKey } from './builders.ts';

const contract = JSON.parse(readFileSync(new URL('../../client/openapi.json', import.meta.url), 'utf8'));

/** Every route of the OpenAPI document, so that a new one is tested without being named. */
export const operations = Object.entries(contract.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    ...operation,
    path,
    method: method.toUpperCase(),
    name: `${method.toUpperCase()} ${path}`,
    audience: operation['x-audience'],
  })),
);

/** `[name, operation]` rows for `test.each`. */
export const ofAudience = (...audiences) =>
  operations
    .filter(({ audience }) => audiences.includes(audience))
    .map((operation) => [operation.name, operation]);

const resolve = (schema) =>
  schema.$ref ? contract.components.schemas[schema.$ref.split('/').at(-1)] : schema;

/** Loads the sample data, and returns the means to write a valid request for any route as Ana or the provider. */
export async function prepareRequests(server) {
  await addSampleData(server, server.clock);
  const token = await server.signIn(sample.ana.email);
  const ana = server.callerFor(token);
  const provider = createCaller(server.url, { authorization: `Bearer ${testProviderKey}` });
  const photo = new Blob([
    await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
      .jpeg()
      .toBuffer(),
  ]);
  await ok(ana.post('/panic'));
  const complaint = { type: 'complaint', subject: 'Barulho', body: 'Obra depois das 22h.' };
  await ok(ana.post('/occurrences', complaint, { 'draft-id': 'draft' }));
  const { items: occurrences } = await ok(ana.get('/occurrences'));
  const photoIds = occurrences.flatMap(({ photos }) => photos.map((url) => url.split('/').at(-1)));

  const [visitor] = (await ok(ana.get('/visitors?status=active'))).items;

  const knownIds = {
    '/passes': [(await ok(ana.post(`/visitors/${visitor.id}/passes`))).id],
    '/photos': photoIds,
    '/provider/photos': photoIds,
    '/provider/condominiums': [sample.condominiumId],
    '/provider/access-logs': (await ok(ana.get('/access-logs'))).items.map(({ id }) => id),
    // Someone to move out and sign out, who is not Ana.
    '/provider/residents': [(await server.addHome()).resident.id],
  };

  /** The ids of a list's first page, as Ana or the provider sees it. */
  const idsAt = async (list) =>
    knownIds[list] ??
    (await ok((list.startsWith('/provider') ? provider : ana).get(list))).items.map(({ id }) => id);

  const today = dayOf(server.clock.now(), defaultTimeZone);
  const earlier = `${addDays(today, -1)}T10:00:00`;
  const [{ visitor_id }] = (await ok(ana.get('/visit-records'))).items;
  const [area_id] = await idsAt('/common-areas');
  const valuesByName = {
    ...{
      condominium_id: sample.condominiumId,
      unit_id: sample.units.b304,
      visitor_id,
      area_id,
      photo,
      photos: [photo],
    },
    ...{
      from: addDays(today, -30),
      to: today,
      date: addDays(today, 3),
      moved_in_on: '2020-01-01',
      time_zone: defaultTimeZone,
    },
    ...{
      at: earlier,
      sent_at: earlier,
      occurred_at: earlier,
      received_at: earlier,
      picked_up_at: earlier,
      up_to: earlier,
    },
    ...{
      valid_from: earlier,
      valid_until: `${addDays(today, 5)}T10:00:00`,
      starts_at: `${addDays(today, 9)}T10:00:00`,
    },
    ...{
      email: sample.ana.email,
      identifier: 'someone@example.com',
      phone: sample.ana.phone,
      concierge_phone: '1130000000',
    },
    ...{
      document: '12345678900',
      plate: 'FUZ2Z22',
      serial: 'RC-30401',
      code: '123456',
      cursor: undefined,
      area: undefined,
    },
    ...{ lat: -23.5, lng: -46.6, closes_hour: 22, csv: 'Unidade;Nome;CPF\n1;Ana;12345678900' },
  };

  function valueFor(name, given) {
    if (name in valuesByName) return valuesByName[name];
    const schema = resolve(given.anyOf?.[0] ?? given);
    const [type] = [schema.type].flat();
    if (schema.enum) return schema.enum[0];
    if (type === 'object')
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([key, part]) => [key, valueFor(key, part)]),
      );
    if (type === 'array') return [valueFor('', schema.items)];
    return { boolean: true, integer: 2, number: 2 }[type] ?? 'Some plain text';
  }

  /** `ids` are records that the path may name; a `PUT` makes a new one. */
  async function validRequest({ path, method, parameters = [], requestBody }) {
    const [mediaType, content] = Object.entries(requestBody?.content ?? {})[0] ?? [];
    const ids = !path.includes('{id}')
      ? []
      : method === 'PUT'
        ? [randomUUID()]
        : await idsAt(path.split('/{id}')[0]);
    const query = parameters.filter((parameter) => parameter.in === 'query');
    return {
      ids,
      isForm: mediaType === 'multipart/form-data',
      parts: {
        ...(ids.length > 0 && { id: ids[0] }),
        query: Object.fromEntries(query.map(({ name, schema }) => [name, valueFor(name, schema)])),
        ...(content && { body: valueFor('', content.schema) }),
      },
    };
  }

  return { ana, validRequest };
}

const asText = (value) => (typeof value === 'string' ? value.toWellFormed() : JSON.stringify(value));
const pairs = (fields) =>
  Object.entries(fields ?? {}).flatMap(([name, value]) =>
    [value ?? []].flat().map((one) => [name, one instanceof Blob ? one : asText(one)]),
  );

export function send(api, { method, path }, { id = randomUUID(), query, body }, isForm = false) {
  const form = new FormData();
  if (isForm) for (const [name, value] of pairs(body)) form.append(name, value);
  const url = `${path.replace('{id}', () => encodeURIComponent(asText(id)))}?${new URLSearchParams(pairs(query))}`;
  return api.call(method, url, isForm ? form : body);
}
