export interface Entry {
  line: number;
  /** A `unitKey`. */
  unit: string;
}

/** What is wrong with a file, by line. */
export class Problems extends Map<number, string[]> {
  add(line: number, problems: string[]): void {
    if (problems.length > 0) this.set(line, [...(this.get(line) ?? []), ...problems]);
  }
}

/** A person or remote may stand on several rows, which fill each other's blanks but may not disagree. */
export function mergeRepeats<Item extends Entry>(
  items: Item[],
  keyOf: (item: Item) => string,
  { what, fields }: { what: string; fields: (keyof Item & string)[] },
  problems: Problems,
): Map<string, Item> {
  const merged = new Map<string, Item>();
  for (const item of items) {
    const first = merged.get(keyOf(item));
    if (!first) merged.set(keyOf(item), item);
    else
      for (const field of fields) {
        first[field] ??= item[field];
        if (item[field] !== null && String(first[field]).toLowerCase() !== String(item[field]).toLowerCase())
          problems.add(item.line, [
            `Line ${first.line} has the same ${what} with another ${field.replaceAll('_', ' ')}.`,
          ]);
      }
  }
  return merged;
}
