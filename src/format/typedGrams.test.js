import fc from 'fast-check';
import { forAll } from '@/test/lines';
import { parseGrams } from './typedGrams';
import { formatGrams } from './units';

test.each([
  '1200',
  ' 1200 ',
  '1,200',
  '1 200',
  '1\u202f200',
  '1’200',
  '1200 g',
  '1200G',
  '1200 grams',
  '+1200',
  '01200',
  '１２００',
])('%j is 1200', (typed) => expect(parseGrams(typed)).toEqual({ grams: 1200 }));

test.each([
  ...['12.5', '12,5', '.5', '12.', '1.200', '0,500', '1,20', '1,200.0', '12.5 g'].map((typed) => [
    typed,
    'Use whole grams',
  ]),
  ['', 'Enter a weight in grams'],
  [' g', 'Enter a weight in grams'],
  ['-5', 'Grams can’t be negative'],
  ['−5', 'Grams can’t be negative'],
  ['1e3', 'Write the number out, without an exponent'],
  ['2 lb', 'Enter grams, not lb'],
  ['1.2KG', 'Enter grams, not kg'],
  ['500 mg', 'Enter grams, not mg'],
  ['2 kilograms', 'Enter grams, not kilograms'],
  ['12 5', 'Check the spaces in this number'],
  ['0x10', 'Use digits only, such as 1200'],
  ['10²', 'Use digits only, such as 1200'],
  ['1½', 'Use digits only, such as 1200'],
])('%j gets "%s"', (typed, problem) => expect(parseGrams(typed)).toEqual({ problem }));

test('any weight the app shows can be typed back in', () => {
  forAll(fc.nat(10_000_000), (grams) => {
    expect(parseGrams(formatGrams(grams))).toEqual({ grams });
  });
});
