import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatAmount, formatDecimal, formatRupees } from '../core';
import { readCode, readCount, readMoney, readPercent, readPieces, Unreadable } from './cells';
import { readDate, readExpiry } from './dates';

const plain = { decimalComma: false, inPaise: false };
const semicolons = { ...plain, decimalComma: true };
const refused = expect.any(Unreadable);

describe('money', () => {
  it.each([
    ['₹ 1,23,456.50', 12345650],
    ['Rs. 10', 1000],
    ['Rs.10/-', 1000],
    ['22.00/nos', 2200],
    ['10.500', 1050],
    ['1,500.00 Dr', 150000],
    ['1,500.00 Cr', -150000],
    ['(250)', -25000],
    ['१२.५०', 1250],
    ['13,75', refused],
    ['10.005', refused],
    ['22.00/box', refused],
    ['200-', -20000],
    ['1.23450E+03', 123450],
    ['1.23E+05', refused],
  ])('reads %s', (text, paise) => expect(readMoney(text, plain)).toEqual(paise));

  it.each([
    ['13,75', 1375],
    ['1.234,5', 123450],
    ['1,23,456.50', 12345650],
    ['10.50', 1050],
    ['1,234', refused],
    ['1.250', refused],
  ])('reads %s between semicolons', (text, paise) => expect(readMoney(text, semicolons)).toEqual(paise));

  it('gives back any amount however it is written', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 2 ** 31 - 1 }), (paise) => {
        for (const spell of [formatDecimal, formatAmount, formatRupees])
          expect(readMoney(spell(paise), plain)).toBe(paise);
        expect(readMoney(formatDecimal(paise).replace('.', ','), semicolons)).toBe(paise);
        expect(readMoney(String(paise), { ...plain, inPaise: true })).toBe(paise);
      }),
      { seed: 4 },
    );
  });
});

it.each([
  ['18%', 1800],
  ['18', 1800],
  ['GST @ 5 %', 500],
  ['0.25', 25],
  ['Exempt', 0],
  ['0.18', refused],
])('reads the rate %s', (text, rateBps) => expect(readPercent(text, plain)).toEqual(rateBps));

it.each([
  ['03/04/2027', '2027-04-03'],
  ['3-Apr-27', '2027-04-03'],
  ['3rd April 2027', '2027-04-03'],
  ['Apr 3, 2027', '2027-04-03'],
  ['2027-04-03 00:00:00', '2027-04-03'],
  ['20270403', '2027-04-03'],
  ['04/13/2027', refused],
  ['29/02/2027', refused],
  ['46480', refused],
])('reads the date %s', (text, date) => expect(readDate(text)).toEqual(date));

it("lets a pack that names only a month last to that month's end", () => {
  expect(['02/28', 'Feb-28', '2028-02'].map(readExpiry)).toEqual(Array(3).fill('2028-02-29'));
});

it('reads quantities in cases and with their unit', () => {
  const product = { unit: 'BTL', caseSize: 12 };
  const texts = ['3 cs + 4', '11 nos', '7 Btl', '1,200', '2.5', '3 doz'];
  expect(texts.map((text) => readPieces(text, product, plain))).toEqual([40, 11, 7, 1200, refused, refused]);
  expect(readCount('1*10', plain)).toBe(10);
});

it('refuses a code that Excel has shortened, and keeps any other', () => {
  expect(['8.9E+12', '8,90123E+12', '0017', '12E4'].map(readCode)).toEqual([refused, refused, '0017', '12E4']);
});
