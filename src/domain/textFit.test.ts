import { fitText } from './textFit';

const BOX = { width: 130, height: 50 };

test('a short nickname keeps the full size', () => {
  expect(fitText('Ana', BOX, 28)).toEqual({ lines: ['Ana'], fontSize: 28 });
});

test('a long nickname breaks after its hyphen', () => {
  expect(fitText('Alexandria-Josephine', BOX, 28).lines).toEqual(['Alexandria-', 'Josephine']);
});

test('a long word shrinks instead of breaking', () => {
  const { lines, fontSize } = fitText('Oluwatimilehin', BOX, 28);

  expect(lines).toHaveLength(1);
  expect(fontSize).toBeLessThan(28);
});
