const smallestSize = 10;

/** A generous guess at the width of these letters, at a font size of 1. */
const widthOf = (letters: string[]) =>
  letters.reduce((sum, letter) => sum + (letter === letter.toLowerCase() ? 0.55 : 0.75), 0);

/** SVG text neither wraps nor can be measured, so a long line is set smaller, and then cut short. */
export function fitLine(text: string, room: number, wantedSize: number) {
  const letters = [...text];
  const fontSize = Math.min(wantedSize, Math.floor(room / widthOf(letters)));
  if (fontSize >= smallestSize) return { text, fontSize };
  while ((widthOf(letters) + 1) * smallestSize > room) letters.pop();
  return { text: `${letters.join('')}…`, fontSize: smallestSize };
}
