import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { code, quantity } from '../../src/admin/cells/columns';
import { dateReader, instantOf, writeDate, writtenDateOf } from '../../src/admin/cells/dates';
import { markShownBy, readNumber, writeNumber } from '../../src/admin/cells/numbers';
import { cleanText, guardText } from '../../src/admin/cells/text';

function problemOf(work) {
  try {
    return `accepted as ${JSON.stringify(work())}`;
  } catch (problem) {
    return problem.message;
  }
}

describe('dates', () => {
  const inLondon = (text, order?) => instantOf(dateReader(order, !!order)(text), 'Europe/London', 'start');

  test.each([
    '2027-01-05',
    '2027/1/5',
    '2027.01.05',
    '20270105',
    '5 Jan 2027',
    '05-JAN-27',
    'January 5th, 2027',
    'Jan 05, 2027',
    'Tue, 5 January 2027',
    '46392',
    '2027-01-05 12:00 AM',
    '2027-01-05T05:30:00+0530',
    '2027-01-04T19:00-05:00',
  ])('%s is the start of 5 January', (text) => expect(inLondon(text)).toBe('2027-01-05T00:00:00.000Z'));

  test('a time with no offset is on the clock of the site', () => {
    expect(inLondon('4/6/16 14:00', 'mdy')).toBe('2016-04-06T13:00:00.000Z');
    expect(inLondon('04.06.2016 2:00:05 pm', 'dmy')).toBe('2016-06-04T13:00:05.000Z');
    expect(inLondon('2027-10-31 02:30')).toBe('2027-10-31T02:30:00.000Z');
    expect(inLondon('01/01/2027')).toBe('2027-01-01T00:00:00.000Z');
  });

  test.each([
    ['01/02/2027', undefined, /ambiguous.*--date-order/],
    ['27-01-05', undefined, /ambiguous/],
    ['01/31/2027', 'dmy', /not a date in dmy order/],
    ['2027-02-30', undefined, /not a date/],
    ['2027', undefined, /not a date/],
    ['2027-01-05 25:00', undefined, /not a time/],
    ['2027-01-05 09:00 EST', undefined, /not a date/],
  ])('%s is refused', (text, order, message) =>
    expect(problemOf(() => inLondon(text, order))).toMatch(message),
  );

  test('every instant reads back from its export', () => {
    const instants = fc.date({
      min: new Date('1950-01-01'),
      max: new Date('2100-01-01'),
      noInvalidDate: true,
    });
    const property = fc.property(instants, fc.constantFrom('start', 'end'), (moment, edge) => {
      const text = writeDate(writtenDateOf(moment.toISOString(), 'America/Chicago', edge));
      expect(instantOf(dateReader(undefined, false)(text), 'America/Chicago', edge)).toBe(
        moment.toISOString(),
      );
    });
    fc.assert(property, { seed: 7 });
  });
});

describe('numbers', () => {
  test.each([
    ['1.234,5', '1234.5'],
    ['£1,234.50', '1234.5'],
    ['12,5 €', '12.5'],
    ['(20.00)', '-20'],
    ['1.020,50-', '-1020.5'],
    ['100.00', '100'],
    ['8.64E+01', '86.4'],
  ])('%s is %s', (text, value) => expect(readNumber(text, undefined)).toBe(value));

  test('12,- is not taken for a credit', () =>
    expect(problemOf(() => readNumber('12,-', undefined))).toMatch(/not a number/));

  test('1,234 waits for a decimal mark', () => {
    expect(problemOf(() => readNumber('1,234', undefined))).toMatch(/could be 1.234 or 1234/);
    expect(readNumber('1,234', markShownBy('0,5'))).toBe('1.234');
    expect(readNumber('1,234', markShownBy('1,000,000'))).toBe('1234');
    expect(readNumber(writeNumber('1.234'), undefined)).toBe('1.234');
  });

  test.each(['NaN', '12 kg', '-1', '0.00001', '1234567890123'])('%s is no quantity', (text) =>
    expect(problemOf(() => quantity('').read(text, {}))).not.toMatch(/accepted/),
  );
});

describe('text', () => {
  test('exported text never starts a formula, and reads back', () => {
    const texts = fc.string({
      unit: fc.constantFrom("'", '=', '+', '-', '@', '"', 'a', '#N/A'),
      minLength: 1,
    });
    const property = fc.property(texts, (text) => {
      expect(guardText(text)).not.toMatch(/^[=+\-@]/);
      expect(cleanText(guardText(text))).toBe(text);
    });
    fc.assert(property, { seed: 7 });
  });

  test('a barcode that a spreadsheet shortened is refused', () => {
    expect(problemOf(() => code('').read('3.6E+10', {}))).toMatch(/spreadsheet has shortened/);
    expect(code('').read('04E21', {})).toBe('04E21');
  });
});
