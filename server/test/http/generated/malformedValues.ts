import fc from 'fast-check';
import { createRawJson } from './transport.ts';

const NESTING_DEPTH = 20_000;

const WRONG_TYPE_VALUES = [
  null,
  true,
  0,
  1.5,
  '',
  'text',
  [],
  [null],
  {},
  { toString: 1 },
  createRawJson('1e999'),
  createRawJson(`${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}`),
];
const NUMBERS = [-1, 5e-324, 2 ** 31 - 1, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, -1e308];
const DECIMALS = ['0', '-0', '0.000001', '999999999999.99', '-999999999999.99', '1e400', 'NaN'];
const DATES = ['2027-02-30', '0000-01-01', '1900-01-01', '2199-12-31', '9999-12-31'];
const INSTANTS = [
  '2027-02-30T10:00:00Z',
  '2027-01-11T25:61:61Z',
  '1900-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59-23:59',
];
const TEXTS = ['a\0b', '\ud800', ' ', `%_\\'"<{$1}>`, 'x'.repeat(30_000)];

/** Values of the field's own type, which pass the type check and reach the later ones. */
function listBoundaryValues(schema) {
  if (schema.type === 'integer' || schema.type === 'number') {
    return NUMBERS;
  }
  if (schema.type !== 'string' || schema.enum || schema.format === 'uuid') {
    return [];
  }
  if (schema.pattern?.includes('\\d')) {
    return DECIMALS;
  }
  return { date: DATES, 'date-time': INSTANTS }[schema.format] ?? TEXTS;
}

const malformedValue = fc.oneof(
  { weight: 3, arbitrary: fc.constantFrom(...WRONG_TYPE_VALUES) },
  fc.constantFrom(...NUMBERS, ...DECIMALS, ...DATES, ...INSTANTS, ...TEXTS),
  fc.jsonValue({ stringUnit: 'binary' }),
);

/** For each of `fields`, its boundary values and `randomValueCount` seeded values of any type. */
export function generateMalformedCases(fields, { seed, randomValueCount }) {
  return fields.flatMap(({ keys, schema }, index) => {
    const randomValues = fc.sample(malformedValue, {
      seed: seed + index,
      numRuns: randomValueCount,
    });
    return [...listBoundaryValues(schema), ...randomValues].map(value => ({ keys, value }));
  });
}
