// What offices write under Situação, Tipo and the like, and what it says about who lives in the unit.
import { searchKey } from '@concierge/rules';
import type { ColumnKind } from './columns.ts';
import type { Cell, RowReader } from './rowReader.ts';

/** Tried in this order, and each takes its words out of the cell, so `não residente` is not also `residente`. */
const vocabulary = {
  former:
    'nao ativ[oa]|inativ[oa]|desativad[oa]|desligad[oa]|encerrad[oa]|cancelad[oa]|falecid[oa]|ex|antig[oa]|mudou se|mudou|saiu|inactive|former|moved out|left',
  elsewhere:
    'nao (residente|reside|moradora?|mora)|non resident|nonresident|imobiliaria|procuradora?|fiadora?|funcionari[oa]|empregad[oa]|diarista|prestadora?( servicos?)?|visitante|vag[oa]|vazi[oa]|desocupad[oa]|vacant',
  landlord: 'investidora?|locadora?|landlord',
  rented: 'alugad[oa]|locad[oa]|rented',
  owner: '(co ?)?proprietari[oa]|prop|don[oa]|owner',
  tenant: 'inquilin[oa]|locatari[oa]|tenant|renter',
  resides: 'residente|reside|moradora?|mora|ocupante|resident|occupant',
  relative:
    'dependente|familiar|parente|conjuge|espos[oa]|marido|companheir[oa]|filh[oa]|entead[oa]|pai|mae|irmao?|net[oa]|avo|sogr[oa]|crianca|menor|' +
    'dependent|family|spouse|partner|child',
  /** These say nothing about it, or describe the unit or the person's account. */
  neutral:
    'ativ[oa]|atual|active|current|regular|ok|(in)?adimplente|em dia|ocupad[oa]|propri[oa]|titular|responsavel|principal|condomin[oa]|' +
    '(sub ?)?sindic[oa]|conselheir[oa]|zeladora?|(pessoa )?(fisica|juridica)|pf|pj|' +
    'apartamento|apto|casa|cobertura|studio|loja|sala|residencial|comercial|a|o|e|de|do|da|no|na|local|unidade',
};

export type Fact = keyof typeof vocabulary;

const patterns = Object.entries(vocabulary).map(
  ([fact, words]) => [fact as Fact, new RegExp(`\\b(${words})\\b`, 'g')] as const,
);

export const saysYes = (text: string) => /^(sim|s|x|yes|y|1|true|verdadeiro)$/i.test(text);
const saysNo = (text: string) => /^(n[aã]o|n|no|0|false|falso)$/i.test(text);

/** What a bare yes or no means under each kind of heading, and the values to suggest for one that is not understood. */
const kinds = {
  status: {
    yes: 'neutral',
    no: 'former',
    known: 'Ativo, Inativo, Ex-morador, Active, Inactive, Former resident',
  },
  resides: { yes: 'resides', no: 'elsewhere', known: 'Sim, Não, Yes, No' },
  role: {
    yes: undefined,
    no: undefined,
    known:
      'Proprietário, Proprietário não residente, Inquilino, Morador, Dependente, Owner, Non-resident owner, Tenant, Resident',
  },
} as const satisfies Partial<Record<ColumnKind, { yes?: Fact; no?: Fact; known: string }>>;

/** Undefined if any word is unknown, since that word could be the one that denies the rest. */
function factsIn({ text }: Cell, { yes, no }: (typeof kinds)[keyof typeof kinds]): Fact[] | undefined {
  if (yes && saysYes(text)) return [yes];
  if (no && saysNo(text)) return [no];
  let rest = searchKey(text).replace(/[\s.,;:()/_\u2010-\u2015-]+/g, ' ');
  const facts = patterns.flatMap(([fact, pattern]) => {
    const before = rest;
    rest = rest.replace(pattern, '');
    return rest === before ? [] : fact;
  });
  return rest.trim() ? undefined : facts;
}

/** All that a row's status and role cells say of its person. */
export function readOccupancy(row: RowReader): Set<Fact> {
  const facts = Object.entries(kinds).flatMap(([kind, meanings]) =>
    row
      .cells(kind as ColumnKind)
      .filter(({ text }) => text)
      .flatMap(
        (cell) =>
          factsIn(cell, meanings) ??
          row.complain(
            cell,
            `Not understood. Use one of: ${meanings.known}. If this column is about something else, rename it.`,
          ) ??
          [],
      ),
  );
  // Beside the name's own column, `Morador`, `Proprietário` or `Inquilino` may hold a yes or a no.
  for (const { party, written } of row.cells('name')) {
    if (saysYes(written)) facts.push(party ?? 'resides');
    if (saysNo(written) && !party) facts.push('elsewhere');
  }
  return new Set(facts);
}
