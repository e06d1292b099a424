export interface Entry {
  line: number;
  /** The exact key of its unit's label. */
  unit: string;
}

/** What is wrong with a file, by line. */
export class Problems extends Map<number, string[]> {
  add(line: number, problems: string[]): void {
    if (problems.length > 0) this.set(line, [...(this.get(line) ?? []), ...problems]);
  }

  /** Keyed `line 7`, in the file's order. */
  byLine(): Record<string, string> {
    const sorted = [...this].sort(([a], [b]) => a - b);
    return Object.fromEntries(sorted.map(([line, found]) => [`line ${line}`, found.join(' ')]));
  }
}

const fieldNames: Record<string, string> = {
  moved_in_on: 'move-in date',
  left_on: 'leaving date',
  battery_type: 'battery type',
};

/** A person or remote may stand on several rows, which may not disagree. The others fill the first row's blanks. */
export function mergeRepeats<Row extends Entry>(
  [first, ...others]: Row[],
  { what, fields }: { what: string; fields: (keyof Row & string)[] },
  problems: Problems,
): Row | undefined {
  if (!first) return undefined;
  for (const row of others)
    for (const field of fields) {
      first[field] ??= row[field];
      if (row[field] !== null && String(first[field]).toLowerCase() !== String(row[field]).toLowerCase())
        problems.add(row.line, [
          `Line ${first.line} has the same ${what} with another ${fieldNames[field] ?? field}. Correct one of them.`,
        ]);
    }
  return first;
}
