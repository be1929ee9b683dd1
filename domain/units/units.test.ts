import fc from 'fast-check';

import { amountIn, readAmount, stepVolume } from './amounts';
import { parseTypedNumber } from './typedNumber';

const SEEDED = { seed: 3, numRuns: 500 };
const kg = (text) => readAmount('weightKg', { unit: 'kg', text });
const ml = (text) => readAmount('volumeMl', { unit: 'ml', text });
const read = (metric) => ({ ok: true, metric });

describe('typed numbers', () => {
  test.each(['5,44', '5.44', ' 5.44 ', '٥٫٤٤', '۵٫۴۴', '५.४४', '５．４４', '5.44 kg', '5.440'])(
    '%s is 5.44 kg',
    (text) => {
      expect(kg(text)).toEqual(read(5.44));
    },
  );

  test.each(['1,000', '1.000', '1 000', '1\u202f000', '1000 ml', '1000.0'])('%s is 1000 ml', (text) => {
    expect(ml(text)).toEqual(read(1000));
  });

  test.each(['12o', '-5', '1001', '1e2', '0x10', '120.5', '1,00,0', '0,120', '4 oz', '.', 'Infinity', '9'.repeat(400)])(
    '%s is no volume in millilitres',
    (text) => expect(ml(text)).toEqual({ ok: false, code: 'outOfRange' }),
  );

  test('three decimals are decimals where the number need not be whole', () => {
    expect(kg('3,221')).toEqual(read(3.221));
  });

  test('fractions are read, and 4½ is not forty-one halves', () => {
    expect(['4½', '4 1/2', '¾', '41/2', '1/0'].map((text) => parseTypedNumber(text))).toEqual([
      4.5,
      4.5,
      0.75,
      undefined,
      undefined,
    ]);
  });

  test('any text is a finite number of zero or more, or nothing', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: fc.constantFrom(...'019.,/ ½٥-') }));
    fc.assert(
      fc.property(text, (typed) => {
        const value = parseTypedNumber(typed);
        return value === undefined || (Number.isFinite(value) && value >= 0);
      }),
      SEEDED,
    );
  });
});

describe('ranges', () => {
  test('grams typed as kilograms, and metres as centimetres, are refused with what was meant', () => {
    expect(kg('3520')).toEqual({ ok: false, code: 'outOfRange', meant: 3.52 });
    expect(readAmount('heightCm', { unit: 'cm', text: '0,62' })).toEqual({ ok: false, code: 'outOfRange', meant: 62 });
  });

  test('544 could be 5.44 or 0.544, so nothing is offered', () => {
    expect(kg('544')).toEqual({ ok: false, code: 'outOfRange' });
  });

  test('45 ounces beside pounds is a slip, and ounces alone may be many', () => {
    expect(readAmount('weightKg', { unit: 'lb', text: '7', ounces: '45' })).toEqual({
      ok: false,
      code: 'tooManyOunces',
    });
    expect(readAmount('weightKg', { unit: 'lb', text: '', ounces: '192' })).toEqual(read(5.44));
  });
});

describe('reading back', () => {
  test.each([
    ['weightKg', { unit: 'lb', text: '12', ounces: '' }, 5.44],
    ['weightKg', { unit: 'lb', text: '7', ounces: '4.5' }, 3.3],
    ['volumeMl', { unit: 'floz', text: '4.25' }, 126],
    ['heightCm', { unit: 'in', text: '20.5' }, 52.07],
  ])('%s %j is stored as %d', (measure, typed, metric) => {
    expect(readAmount(measure, typed)).toEqual(read(metric));
    expect(amountIn(typed.unit, metric)).toEqual(typed);
  });

  const readsBack = (measure, amounts) =>
    fc.assert(
      fc.property(amounts, (typed) => {
        expect(amountIn(typed.unit, readAmount(measure, typed).metric)).toEqual(typed);
      }),
      SEEDED,
    );
  const steps = (min, max, parts) =>
    fc.integer({ min: min * parts, max: max * parts }).map((count) => String(count / parts));
  const inUnit = (unit, text) => fc.record({ unit: fc.constant(unit), text });

  test('pounds with whole and half ounces', () => {
    const ounces = steps(0, 15.5, 2).map((text) => (text === '0' ? '' : text));
    readsBack('weightKg', fc.record({ unit: fc.constant('lb'), text: steps(1, 329, 1), ounces }));
  });
  test('pounds with every tenth and quarter of an ounce', () => {
    const typed = [10, 4].flatMap((parts) =>
      Array.from({ length: 40 * 16 * parts }, (_, step) => ({
        unit: 'lb',
        text: String(1 + Math.floor(step / parts / 16)),
        ounces: String((step % (16 * parts)) / parts || ''),
      })),
    );
    expect(typed.map((amount) => amountIn('lb', readAmount('weightKg', amount).metric))).toEqual(typed);
  });
  test('fluid ounces in tenths and quarters', () =>
    readsBack('volumeMl', inUnit('floz', fc.oneof(steps(0, 33, 10), steps(0, 33, 4)))));
  test('inches in hundredths', () => readsBack('heightCm', inUnit('in', steps(8, 86, 100))));
  test('kilograms to the gram', () => readsBack('weightKg', inUnit('kg', steps(1, 150, 1000))));
});

test('a stepper goes to the next round amount and stays in range', () => {
  expect([stepVolume(125, 'ml', 1), stepVolume(125, 'ml', -1), stepVolume(120, 'floz', -1)]).toEqual([130, 120, 118]);
  for (const unit of ['ml', 'floz']) {
    for (let from = 0; from <= 1000; from++) {
      const [down, up] = [stepVolume(from, unit, -1), stepVolume(from, unit, 1)];
      expect(down >= 0 && up <= 1000 && (down < from || from === 0) && (up > from || from === 1000)).toBe(true);
    }
  }
});
