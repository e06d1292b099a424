import { searchKey } from '@concierge/rules';

/** The headings of each column, in lower case without accents. When a file has two for one column, the earlier wins. */
const headings = {
  block: 'bloco|torre|quadra|predio|edificio|block|tower|building',
  unit: 'unidade|apartamento|apto|apt|ap|casa|lote|sala|unit|apartment|flat|bloco apto|bloco apartamento|unit label',
  name: 'nome|nome completo|morador|moradora|moradores|nome morador|residente|condomino|name|full name|resident|resident name',
  document: 'cpf|cpf cnpj|documento|doc|cpf rg|rg cpf|rg|cpf morador|document',
  email: 'email|e mail|email morador|e mail morador|emails|e mails|email address|e mail address',
  phone:
    'celular|whatsapp|telefone celular|celular morador|cel|mobile|telefone|telefone morador|telefones|fone|tel|phone',
  status:
    'situacao|status|situacao morador|status morador|situacao cadastral|situacao cadastro|situacao atual|status atual|situacao unidade|sit|ativo|active',
  role: 'tipo|tipo morador|tipo pessoa|vinculo|tipo vinculo|relacao|condicao|perfil|categoria|papel|role|type|resident type',
  resides: 'reside|mora|reside local|mora local|reside unidade|mora unidade|reside condominio|lives there',
  moved_in_on:
    'data entrada|entrada|data mudanca|mudanca|mudou|morador desde|mora desde|desde|data inicio|moved in|moved in on|move in|move in date|moved in date',
  left_on:
    'data saida|saida|saiu|dt saida|data desocupacao|data desligamento|moved out|moved out on|move out|move out date|moved out date|leaving date|left on',
  serial:
    'controle|controles|controle remoto|serial|serie|serial controle|serie controle|remote|remotes|remote serial|remote control',
  label: 'nome controle|apelido controle|descricao controle|rotulo|remote label|remote name|label',
  battery_type:
    'tipo bateria|modelo bateria|tipo pilha|tipo bateria controle|bateria controle|bateria|pilha|battery type|battery',
};

export type ColumnKind = keyof typeof headings;
export type Party = 'owner' | 'tenant';

export interface Column {
  position: number;
  heading: string;
  kind: ColumnKind;
  /** Of two columns of a kind, the lower is preferred. */
  rank: number;
  /** Whose it is, as in `Inquilino` and `CPF do proprietário`. */
  party?: Party;
  /** The 2 of `Controle 2`. */
  number?: string;
}

const knownHeadings = new Map(
  Object.entries(headings).flatMap(([kind, names]) =>
    names.split('|').map((name, rank) => [name, { kind: kind as ColumnKind, rank }] as const),
  ),
);

const partyWords: [Party, RegExp][] = [
  ['owner', /^(proprietari[oa]s?|prop|dono|locador|owner)$/],
  ['tenant', /^(inquilin[oa]s?|locatari[oa]s?|tenant)$/],
];
const personal: ColumnKind[] = ['name', 'document', 'email', 'phone'];
const repeatable: ColumnKind[] = ['serial', 'label', 'battery_type', 'email', 'phone'];
const longestHeading = 80;
const mostColumns = 300;

/** The rank of a column headed `Proprietário/Inquilino`. It holds the names, or the role if there is a name column. */
const eitherPartyRank = 100;

/** `Nº do Apto.` and `apto` are one heading. */
export const headingWords = (heading: string): string[] =>
  (searchKey(heading.replace(/[º°]/g, ' ')).match(/[a-z]+|\d+/g) ?? []).filter(
    (word) => !/^(a|s|de|do|da|em|n|na|no|num|numero|number)$/.test(word),
  );

function readHeading(heading: string, position: number): Column | undefined {
  if (!heading || heading.length > longestHeading) return undefined;
  const words = headingWords(heading);
  const parties = partyWords.filter(([, word]) => words.some((one) => word.test(one)));
  if (parties.length > 1 && words.every((one) => one === 'ou' || parties.some(([, word]) => word.test(one))))
    return { kind: 'role', rank: eitherPartyRank, position, heading };
  const [party, partyWord] = parties[0] ?? [];
  const number = words.find((word) => /^\d+$/.test(word));
  const rest = words.filter((word) => word !== number && !partyWord?.test(word)).join(' ');
  const known = knownHeadings.get(party && !rest ? 'nome' : rest);
  if (!known || (party && !personal.includes(known.kind))) return undefined;
  return { ...known, position, heading, party, number };
}

/** Whether a heading says by itself that the column is about whoever lives there, as `CPF do morador` does. */
export const isAboutResident = ({ heading }: { heading: string }) => /morador|resident/i.test(heading);

/** Decides from their order whether columns are the owner's or the tenant's, where their headings do not say. */
function assignParties(columns: Column[]): void {
  const names = columns.filter(({ kind }) => kind === 'name');
  const [owner, tenant] = partyWords.map(([party]) => names.find((name) => name.party === party));
  // In `Condômino; Inquilino`, the first is the owner.
  const first = owner ?? names.find((name) => !name.party && !isAboutResident(name));
  if (!first || !tenant) return;
  first.party = 'owner';
  if (names.some(({ party }) => !party)) return;

  // In `Proprietário; CPF; Inquilino; CPF`, each name is followed by its own details.
  const nameBefore = ({ position }: Column) => names.findLast((name) => name.position < position)?.party;
  for (const kind of personal) {
    const loose = columns.filter(
      (column) => column.kind === kind && !column.party && !isAboutResident(column),
    );
    const parties = loose.map(nameBefore);
    if (parties.includes('owner') && parties.includes('tenant'))
      loose.forEach((column, index) => (column.party = parties[index]));
  }
}

/** The columns of a header row that are read, the preferred ones first. */
export function findColumns(header: string[]): Column[] {
  const known = header
    .slice(0, mostColumns)
    .flatMap((heading, position) => readHeading(heading, position) ?? []);
  const eitherParty = known.find(({ rank }) => rank === eitherPartyRank);
  if (eitherParty && !known.some(({ kind }) => kind === 'name')) eitherParty.kind = 'name';
  // Beside `Morador 2`, `Telefone 2` is that person's and not a second phone.
  const numbersPeople = known.some(({ kind, number }) => kind === 'name' && number);
  const columns = known.filter(
    ({ kind, number }) =>
      !number || (repeatable.includes(kind) && !(numbersPeople && personal.includes(kind))),
  );
  assignParties(columns);
  return columns.sort((a, b) => a.rank - b.rank);
}
