import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseTypedNumber, tagKey, toQuantity, withThousands } from '../src';

describe('typed numbers', () => {
  test.each([
    ['1,5', '1.5'],
    [' 1.50 ', '1.5'],
    ['.5', '0.5'],
    ['0,125', '0.125'],
    ['1,234.50', '1234.5'],
    ['1.234,50', '1234.5'],
    ['1 234,5', '1234.5'],
    ["1'234.5", '1234.5'],
    ['1,234,567', '1234567'],
    ['1,23,456.5', '123456.5'],
    ['−3', '-3'],
    ['1234,567', '1234.567'],
    ['007', '7'],
  ])('"%s" is %s', (text, value) => {
    expect(parseTypedNumber(text)).toEqual({ ok: true, value });
  });

  test.each(['1,234', '1.234'])('"%s" is never guessed', (text) => {
    expect(parseTypedNumber(text)).toEqual({ ok: false, problem: 'ambiguous', readings: ['1.234', '1234'] });
  });

  test.each(['abc', '1,2,3', '1..2', '1e3', '-', '1 2'])('"%s" is not a number', (text) => {
    expect(parseTypedNumber(text)).toEqual({ ok: false, problem: 'not_a_number' });
  });

  test('any number that we print reads back as itself, with either decimal mark', () => {
    const printed = fc
      .tuple(fc.nat(), fc.nat(99))
      .map(([whole, cents]) => `${whole}.${String(cents).padStart(2, '0')}`);
    const readsBack = fc.property(printed, (value) => {
      const continental = withThousands(value).replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
      for (const text of [withThousands(value), continental])
        expect(parseTypedNumber(text)).toEqual({ ok: true, value: toQuantity(value) });
    });
    fc.assert(readsBack, { seed: 1 });
  });
});

describe('tags', () => {
  test.each([
    ['RIV-4M8X', ' riv-4m8x '],
    ['RIV-4M8X', ']C1RIV-4M8X'],
    ['04:A2:1B:3C:4D:5E:6F', '04a21b3c4d5e6f'],
    ['04-A2-1B-3C', '04 a2 1b 3c'],
    ['036000291452', '0036000291452'],
  ])('"%s" is "%s"', (a, b) => {
    expect(tagKey(a)).toBe(tagKey(b));
  });

  test.each([
    ['012345', '12345'],
    ['036000291453', '0036000291453'],
    ['RIV-4M8X', 'RIV4M8X'],
  ])('"%s" is not "%s"', (a, b) => {
    expect(tagKey(a)).not.toBe(tagKey(b));
  });
});
