export const tally = (listed: number, added: number, written: number) => ({
  added,
  changed: written - added,
  unchanged: listed - written,
});

const noteOn = (places: unknown[], note: string) =>
  places.length ? [`${places.length > 1 ? 'Lines' : 'Line'} ${places.join(', ')}: ${note}`] : [];

/** One note about all of these rows, or none if there are none. */
export const onLines = (rows: { line: number }[], note: string) =>
  noteOn([...new Set(rows.map(({ line }) => line))], note);

/** The same, with each person's name. */
export const aboutPeople = (people: { line: number; name: string }[], note: string) =>
  noteOn(
    people.map(({ line, name }) => (name ? `${line} (${name})` : line)),
    note,
  );
