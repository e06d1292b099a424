import { type Day, serialKey } from '@concierge/rules';
import { inSlices } from '../../time/turns.ts';
import { unitSpelling } from '../buildings/spellings.ts';
import { cellFields, isBatteryLevel, isBlockAlone, isFootnote, isSentence, nameBlock } from './cells.ts';
import { type ColumnKind, findColumns } from './columns.ts';
import { type Entry, mergeRepeats, Problems } from './entries.ts';
import { hasLeft, type Listed, peopleReader } from './readPeople.ts';
import { type Cell, firstFilled, quoted, RowReader } from './rowReader.ts';
import { readSheet, refuseRoster } from './sheet.ts';

export interface PersonRow extends Entry, Listed {
  /** Their unit is that of the row above. */
  merged: boolean;
}

export interface RemoteRow extends Entry {
  serial: string;
  label: string | null;
  battery_type: string | null;
}

export interface Roster {
  /** Each spelling once, with the line where it first stands. */
  units: (Entry & { label: string })[];
  people: PersonRow[];
  remotes: RemoteRow[];
  columns: Set<ColumnKind>;
  ignoredHeadings: string[];
  /** Planning adds its own, so that the office gets them all at once. */
  problems: Problems;
}

/** Returns how to read each row's unit label. Merged cells leave the block or unit blank under its first row. */
function unitReader(): (row: RowReader, hasMore: boolean) => string | undefined {
  let above: { block?: Cell; unit?: Cell } = {};
  return (row, hasMore) => {
    const [ownBlock, ownUnit] = [row.cell('block'), row.cell('unit')];
    const block = ownBlock.written ? ownBlock : (above.block ?? ownBlock);
    const inSameBlock = block.text === above.block?.text;
    const unit = ownUnit.written || !inSameBlock ? ownUnit : (above.unit ?? ownUnit);
    above = { block, unit };
    // A block alone on its row heads the rows under it.
    if (ownBlock.written && !ownUnit.written && !hasMore) return undefined;
    if (ownBlock.text) row.read(ownBlock, cellFields.block);
    const number = row.read(unit, cellFields.unit);
    if (number && !block.written && row.cells('block').length > 0) return row.complain(block, 'Missing.');
    return number && row.read(unit, cellFields.unit, `${nameBlock(block.heading, block.text)} ${number}`);
  };
}

function readRemotes(row: RowReader) {
  return row.cells('serial').flatMap((cell) => {
    // `Nome do controle 2` goes with `Controle 2`, and a heading with no number with every remote of the row.
    const beside = (kind: 'label' | 'battery_type') =>
      firstFilled(
        row.cells(kind).filter(({ number }) => !number || number === (cell.number ?? '1')),
        kind,
      );
    // A comma between digits may be a spreadsheet's decimal comma, which the serial's own check explains.
    const serials = cell.text.split(/[;\n]|,(?!\d+E\+|00?$)| \/ /i).flatMap((text) => text.trim() || []);
    if (serials.length === 0) return [];
    const [label, type] = [row.read(beside('label'), cellFields.label) ?? null, beside('battery_type')];
    const battery_type = isBatteryLevel(type.text) ? null : (row.read(type, cellFields.battery_type) ?? null);
    return serials.map((text) => ({
      serial: row.read(cell, cellFields.serial, text) ?? '',
      label,
      battery_type,
    }));
  });
}

/** Lists each remote once. One on a former resident's row counts only if no other row has it. */
function mergeRemotes(remotes: RemoteRow[], former: PersonRow[], problems: Problems): RemoteRow[] {
  const formerLines = new Set(former.map(({ line }) => line));
  return [...Map.groupBy(remotes, ({ serial }) => serialKey(serial)).values()].flatMap((rows) => {
    const current = rows.filter(({ line }) => !formerLines.has(line));
    const merged = mergeRepeats(
      current,
      { what: 'remote', fields: ['unit', 'label', 'battery_type'] },
      problems,
    );
    return merged ?? rows.slice(0, 1);
  });
}

/** The units, people and remotes of a CSV file, and what is wrong with its rows. */
export async function readRoster(csv: string, today: Day): Promise<Roster> {
  const { header, rows } = await readSheet(csv);
  if (rows.length === 0) throw refuseRoster({ file: 'There are no rows under the header.' });
  const columns = findColumns(header.cells);
  const [readUnit, readPeople] = [unitReader(), peopleReader(today)];
  const units = new Map<string, Roster['units'][number]>();
  const people: PersonRow[] = [];
  const remotes: RemoteRow[] = [];
  const problems = new Problems();

  for await (const slice of inSlices(rows))
    for (const { line, cells } of slice) {
      const row = new RowReader(columns, cells);
      if (cells.slice(header.cells.length).some((cell) => /[^-–—]/.test(cell)))
        row.problems.push(
          'The row has more cells than the header. Put quotes around a cell that holds the delimiter.',
        );
      const [listed, held] = [readPeople(row), readRemotes(row)];
      const opening = cells.find(Boolean) ?? '';
      const isBare = listed.length + held.length === 0;
      if (isBare && isBlockAlone(row.cell('unit').text)) {
        // Read as a vacant unit, it would leave the 101 of each block under it as one unit.
        problems.add(line, [
          `${quoted(opening)} is a block, not a unit. Put blocks in a column of their own.`,
        ]);
        continue;
      }
      const hasResident = listed.some(({ document }) => document);
      if ((!hasResident && isFootnote(opening)) || (isBare && isSentence(row.cell('unit').text))) {
        problems.add(line, [`${quoted(opening)} looks like a note, not a unit. Delete this row.`]);
        continue;
      }
      const label = readUnit(row, !isBare);
      if (row.problems.length > 0)
        problems.add(line, [...row.problems, ...listed.flatMap((one) => one.problems)]);
      else if (label) {
        const entry = { line, unit: unitSpelling.exact(label) };
        if (!units.has(entry.unit)) units.set(entry.unit, { ...entry, label });
        people.push(...listed.map((person) => ({ ...entry, ...person, merged: !row.cell('unit').written })));
        remotes.push(...held.map((remote) => ({ ...entry, ...remote })));
      }
    }

  const used = new Set(columns.map(({ position }) => position));
  const former = people.filter((person) => hasLeft(person, today));
  return {
    units: [...units.values()],
    people,
    remotes: mergeRemotes(remotes, former, problems),
    columns: new Set(columns.map(({ kind }) => kind)),
    ignoredHeadings: header.cells.filter((heading, position) => heading && !used.has(position)),
    problems,
  };
}
