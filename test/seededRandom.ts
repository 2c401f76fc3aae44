import fc from 'fast-check';

export const PROPERTY_OPTIONS = { numRuns: 500 };

/** Generates replacements for `Math.random`, whose values include the extremes 0 and just below 1. */
export const randomSourceArbitrary = fc
  .infiniteStream(fc.nat({ max: 2 ** 31 - 1 }))
  .map((integers) => () => integers.next().value / 2 ** 31);
