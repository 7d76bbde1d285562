import { wrapTitle } from './wrapTitle';

const WIDTH = 790;

test('keeps a short title on one line at the largest size', () => {
  expect(wrapTitle('Ridge Loop', WIDTH)).toEqual({ lines: ['Ridge Loop'], fontSize: 52 });
});

test('shrinks a title before it wraps it', () => {
  const title = 'Tour du Mont Blanc from Les Houches';
  const { lines, fontSize } = wrapTitle(title, WIDTH);

  expect(lines).toEqual([title]);
  expect(fontSize).toBeLessThan(52);
});

test('wraps a long title at a space', () => {
  const title = 'Tour du Mont Blanc from Les Houches to Courmayeur by Bonhomme';
  const { lines } = wrapTitle(title, WIDTH);

  expect(lines).toHaveLength(2);
  expect(lines.join(' ')).toBe(title);
});

test.each(['W', '山', '🥾'])('cuts 80 × %s between characters, with an ellipsis', (character) => {
  const { lines, fontSize } = wrapTitle(character.repeat(80), WIDTH);

  expect(lines.join('\n')).toMatch(new RegExp(`^${character}+\n${character}+…$`, 'u'));
  // Each of these characters is about one em wide.
  expect(Array.from(lines[1]!).length * fontSize).toBeLessThanOrEqual(WIDTH);
});
