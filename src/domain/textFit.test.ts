import { fitText } from './textFit';

const BOX = { width: 130, height: 50 };

test('a short nickname keeps the full size', () => {
  expect(fitText('Ana', BOX, 28)).toEqual({ lines: ['Ana'], fontSize: 28 });
});

test('a long nickname breaks after its hyphen', () => {
  expect(fitText('Alexandria-Josephine', BOX, 28).lines).toEqual(['Alexandria-', 'Josephine']);
});

test('a long word shrinks instead of breaking', () => {
  const { lines, fontSize } = fitText('Christopher', BOX, 28);

  expect(lines).toHaveLength(1);
  expect(fontSize).toBeLessThan(28);
});

test('a word that would be too small to read is hyphenated', () => {
  expect(fitText('Oluwatimilehinadeola', BOX, 28).lines).toEqual(['Oluwatimil-', 'ehinadeola']);
});

test('of two breaks that give one size, the more even is taken', () => {
  expect(fitText('A Year Five Art Club', { width: 210, height: 50 }, 50).lines).toEqual(['A Year Five', 'Art Club']);
});
