// What truly happens in a unit, month by month, and how an office writes it down. None of the server's rules are here.
import { addDays } from '@concierge/rules';

/** Every month has 30 days, and people move on the 10th. */
export const dayIn = (month, day) => addDays('2026-01-01', 30 * month + day - 1);

/** Month 0's people have been there for years. */
export const arrivalDay = (month) => (month === 0 ? '2020-05-01' : dayIn(month, 10));

let made = 0;

function newPerson() {
  const number = ++made;
  return {
    name: `Pessoa${number} Lima`,
    document: `0${3_141_500_000 + number}`,
    email: `p${number}@example.com`,
  };
}

export const events = [
  'nothing',
  'sold',
  'let',
  'vacated',
  'ownersMoveIn',
  'partnerJoins',
  'lodgerJoins',
  'oneLeaves',
];

export const livesIn = (month) => (spell) => spell.from <= month && month < spell.to;

/** Gives each person's spells in the unit, and its owners in each month. An event that cannot happen is skipped. */
export function trueLife(monthlyEvents) {
  const [spells, ownersIn] = [[], []];
  const newCouple = (role) => [role, 'Cônjuge'].map((role) => ({ ...newPerson(), role }));
  let owners = { people: newCouple('Proprietário'), since: '2015-01-01' };

  monthlyEvents.forEach((event, month) => {
    const present = spells.filter(livesIn(month));
    const household = present[0]?.household;
    const arrive = (person, into) => spells.push({ person, household: into, from: month, to: Infinity });
    const changeHands = (people, next) => {
      for (const spell of present) spell.to = month;
      for (const person of people) arrive(person, next);
    };
    if (event === 'sold') owners = { people: newCouple('Proprietário'), since: arrivalDay(month) };
    if (event === 'sold' || (event === 'ownersMoveIn' && !household?.owns))
      changeHands(owners.people, { owns: true });
    if (event === 'let') changeHands(newCouple('Inquilino'), { owns: false });
    if (event === 'vacated' && !household?.owns) changeHands([], undefined);
    if (event === 'partnerJoins' && household) arrive({ ...newPerson(), role: 'Dependente' }, household);
    if (event === 'lodgerJoins' && household) arrive({ ...newPerson(), role: 'Inquilino' }, household);
    if (event === 'oneLeaves' && present.length > 1) {
      present[0].to = month;
      owners = { ...owners, people: owners.people.filter((person) => person !== present[0].person) };
    }
    ownersIn.push(owners);
  });
  return { spells, ownersIn };
}

/**
 * The unit's rows at the end of a month. An office hears of arrivals and departures some months late, or a month ahead.
 * `resides` is what it believes. It says so in the sheet only for those in `askedAbout`, and it found out the truth about
 * them in the month given there.
 */
export function rowsOf({ spells, ownersIn }, month, habits, askedAbout) {
  const [arrivalsKnown, departuresKnown] = habits.late.map((months) => Math.max(0, month - months));
  const owners = ownersIn[Math.min(arrivalsKnown, month)];
  const landlords = habits.listsOwners ? owners.people : [];
  const latest = new Map(
    spells.filter(({ from }) => from <= arrivalsKnown).map((spell) => [spell.person, spell]),
  );

  return [...new Set([...landlords, ...latest.keys()])].flatMap((person) => {
    const spell = latest.get(person);
    const resides = spell?.to > Math.max(Math.min(departuresKnown, month), askedAbout.get(person) ?? 0);
    const isOwner = landlords.includes(person);
    const hasLeft = !resides && !isOwner;
    if (hasLeft && habits.leavers === 'overwritten') return [];
    const isAhead = spell?.from > month;
    // An owner's row has the day of buying, except while their move is announced.
    const date = isOwner && !isAhead ? owners.since : arrivalDay(spell.from);
    return {
      person,
      spell,
      resides,
      role: askedAbout.has(person) ? `${person.role} ${resides ? '' : 'não '}residente` : person.role,
      status: hasLeft && habits.leavers === 'inactive' ? 'Inativo' : 'Ativo',
      movedIn: habits.writesDates || isAhead ? date : '',
      left: !isOwner && habits.leavers === 'dated' && spell.to <= departuresKnown ? dayIn(spell.to, 9) : '',
    };
  });
}

/** Excel drops the leading zeros of whatever looks like a number. */
export function sheetOf(units, { throughExcel, blockHeading }) {
  const lines = units.flatMap(({ number, rows }) => [
    ['B', number, `00${number}7`],
    ...rows.map(({ person: { name, document, email }, role, status, movedIn, left }) => [
      'B',
      number,
      '',
      name,
      document,
      email,
      role,
      status,
      movedIn,
      left,
    ]),
  ]);
  const saved = (cell) => (throughExcel ? cell.replace(/^0+(?=\d+$)/, '') : cell);
  const header = `${blockHeading};Apto;Controle;Nome;CPF;E-mail;Tipo;Situação;Entrada;Saída`;
  return [header, ...lines.map((cells) => cells.map(saved).join(';'))].join('\n');
}
