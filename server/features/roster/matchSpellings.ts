// Finds the stored unit or remote that each label or serial of a file is about.
import { severalFit, type Spelling, spellingFinder } from '../buildings/spellings.ts';
import type { Problems } from './entries.ts';
import { quoted } from './rowReader.ts';

interface Kind<Field> {
  what: 'units' | 'remotes';
  field: Field;
  spelling: Spelling;
}

/**
 * Two spellings that both appear in the file are two things, so no stored record is given to both. `lookalikes` lists
 * them. `listed` must have each exact spelling once.
 */
export function matchSpellings<
  Field extends string,
  Listed extends Record<Field, string> & { line: number },
  Stored extends Record<Field, string>,
>({ what, field, spelling }: Kind<Field>, listed: Listed[], stored: Stored[], problems: Problems) {
  const textOf = (item: Record<Field, string>): string => item[field];
  const find = spellingFinder(spelling, stored, textOf);
  const found = (stored.length > 0 ? listed : []).map((item) => {
    const fits = find(textOf(item));
    const exact = fits.some((fit) => spelling.exact(textOf(fit)) === spelling.exact(textOf(item)));
    return { item, fits, exact };
  });
  const speltExactly = new Set(found.flatMap(({ fits, exact }) => (exact ? fits : [])));

  const takenBy = new Map<Stored, Listed>();
  for (const { item, fits, exact } of found) {
    const fit = fits.find((one) => exact || !speltExactly.has(one));
    if (!fit) continue;
    const rival = takenBy.get(fit);
    const refuse = (problem: string) => problems.add(item.line, [`${quoted(textOf(item))}: ${problem}`]);
    if (fits.length > 1)
      refuse(
        `${severalFit(what, fits.map(textOf))} ${exact ? 'Rename one of them.' : 'Write it as one of these.'}`,
      );
    else if (rival)
      refuse(
        `This and line ${rival.line}'s ${quoted(textOf(rival))} may both be ${quoted(textOf(fit))}. Use that spelling where it is meant.`,
      );
    else takenBy.set(fit, item);
  }
  return {
    recordOf: new Map(Array.from(takenBy, ([record, item]) => [item, record])),
    lookalikes: [...Map.groupBy(listed.map(textOf), spelling.loose).values()].filter(
      ({ length }) => length > 1,
    ),
  };
}
