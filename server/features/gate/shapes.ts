import {
  accessMethods,
  blankable,
  directions,
  idField,
  instantField,
  line,
  nameField,
  problem,
} from '@concierge/rules';
import { z } from 'zod';
import { id, instant } from '../../http/shapes.ts';

export const accessLogShape = z
  .object({
    id,
    unit_id: id,
    visitor_id: id.nullable(),
    person_name: z.string(),
    direction: z.enum(directions),
    gate: z.string(),
    method: z.enum(accessMethods),
    at: instant,
  })
  .meta({ id: 'AccessLog' });

export const eventRow = z
  .object({
    id: z.union([z.string().min(1), z.int()]).describe('Unique in the condominium. A reused id is ignored'),
    unit_id: idField,
    at: instantField,
    direction: z.enum(directions),
    gate: line(80),
    method: z.enum(accessMethods),
    person_name: blankable(nameField),
    visitor_id: blankable(idField).describe("The event is filed under this visitor's unit and name"),
  })
  .refine(
    ({ person_name, visitor_id }) => person_name ?? visitor_id,
    problem({ pt: 'Informe o nome ou `visitor_id`.', en: 'Give a name, or `visitor_id`.' }, 'person_name'),
  );
