const FONT_SIZES = [52, 44, 36];
const MAX_LINE_COUNT = 2;

/** SVG text cannot be measured before it is drawn, so these are upper bounds for the app's font. */
function estimateWidthEm(text: string): number {
  return Array.from(text).reduce((widthEm, character) => {
    if (/[ iljtfr.,'’:!-]/.test(character)) return widthEm + 0.38;
    if (/[mwMW@%]/.test(character) || character > '\u2E7F') return widthEm + 1.1;
    return widthEm + (character === character.toLowerCase() ? 0.62 : 0.76);
  }, 0);
}

/** Returns the longest start of `text` that fits, ending at a space where there is one. */
function takeLine(text: string, maxWidthEm: number): string {
  const characters = Array.from(text);
  while (estimateWidthEm(characters.join('')) > maxWidthEm) characters.pop();
  const fittingText = characters.join('');
  const spaceIndex = fittingText.lastIndexOf(' ');
  return fittingText === text || spaceIndex <= 0 ? fittingText : fittingText.slice(0, spaceIndex);
}

/** Fits a title into `maxWidth`: on one line if some size allows, else on two with an ellipsis. */
export function wrapTitle(title: string, maxWidth: number): { lines: string[]; fontSize: number } {
  const singleLineSize = FONT_SIZES.find((size) => estimateWidthEm(title) * size <= maxWidth);
  if (singleLineSize) return { lines: [title], fontSize: singleLineSize };

  const fontSize = Math.min(...FONT_SIZES);
  const lines: string[] = [];
  let remainingText = title;
  while (lines.length < MAX_LINE_COUNT && remainingText !== '') {
    // One em is kept free for the ellipsis.
    const line = takeLine(remainingText, maxWidth / fontSize - 1);
    remainingText = remainingText.slice(line.length).trimStart();
    lines.push(lines.length === MAX_LINE_COUNT - 1 && remainingText !== '' ? `${line}…` : line);
  }
  return { lines, fontSize };
}
