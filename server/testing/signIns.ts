import { randomUUID } from 'node:crypto';
import { ok } from './caller.ts';

let count = 0;
export const newPhone = () => `+55119${81_000_000 + count++}`;
export const newEmail = () => `${randomUUID()}@example.com`;

/** The fields of a resident who is nobody else, and signs in by phone. */
export const newPerson = (fields = {}) => ({
  document: `RG${7_000_000 + count++}`,
  email: null,
  phone: newPhone(),
  ...fields,
});

/** What tests of sign-ins ask of a server. */
export function signInTools(server) {
  const confirm = async (api, identifier) => {
    await ok(api.post('/me/contact/code', { identifier }));
    return api.post('/me/contact/verify', { identifier, code: server.lastCode(identifier) });
  };
  return {
    confirm,
    changeContact: (api, identifier) => ok(confirm(api, identifier)),
    /** A new home for a new person. */
    addPerson: async (fields?) => {
      const { resident, unit } = await server.addHome({ resident: newPerson(fields) });
      return { ...resident, unit };
    },
    /** The ids of the records that a token reaches, or the status of its refusal. */
    async reached(token) {
      const { status, body } = await server.callerFor(token).get('/me');
      return body.residents ? new Set(body.residents.map(({ id }) => id)) : status;
    },
  };
}

export const only = (...residents) => new Set(residents.map(({ id }) => id));
