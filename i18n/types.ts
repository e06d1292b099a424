export interface Phrases {
  [key: string]: string | Phrases;
}

/** The same keys, with any text. */
export type SameKeys<Tree> = { [Key in keyof Tree]: Tree[Key] extends string ? string : SameKeys<Tree[Key]> };

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? Name | Placeholders<Rest>
  : never;

/** Each phrase's dotted path and the values it needs. `visits_one` and `visits_other` are one phrase, `visits`. */
type Entries<Tree, Prefix extends string = ''> = {
  [Key in keyof Tree & string]: Tree[Key] extends string
    ? Key extends `${infer Stem}_${'one' | 'other'}`
      ? { path: `${Prefix}${Stem}`; needs: 'count' | Placeholders<Tree[Key]> }
      : { path: `${Prefix}${Key}`; needs: Placeholders<Tree[Key]> }
    : Entries<Tree[Key], `${Prefix}${Key}.`>;
}[keyof Tree & string];

type PathOf<Entry> = Entry extends { path: infer Path extends string } ? Path : never;
type NeedsOf<Entry, Path> = Entry extends { path: Path; needs: infer Name extends string } ? Name : never;
type Values<Name extends string> = [Name] extends [never]
  ? []
  : [values: { [Key in Name]: Key extends 'count' ? number : string | number }];

export type Translate<Tree> = <Path extends PathOf<Entries<Tree>>>(
  path: Path,
  ...values: Values<NeedsOf<Entries<Tree>, Path>>
) => string;
