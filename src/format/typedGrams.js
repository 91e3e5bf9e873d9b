const OTHER_UNIT = /\d\s*(kgs?|kilos?|kilograms?|lbs?|pounds?|oz|ounces?|mg|ml|l)\b/i;
const GRAM_SUFFIX = /\s*(g|gr|gm|grams?|grammes?)\.?$/i;
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([, '’]\d{3})+)$/;

// Full-width characters and no-break spaces only: NFKC on everything would make 10² into 102.
const plain = (typed) =>
  typed.replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC')).replace(/\s/g, ' ');

function problemWith(number) {
  if (number === '') return 'Enter a weight in grams';
  if (/^[-−–—]/.test(number)) return 'Grams can’t be negative';
  if (/^[\d.,]+e[+-]?\d+$/i.test(number)) return 'Write the number out, without an exponent';
  if (/^[\d ]*[.,][\d., ]*$/.test(number)) return 'Use whole grams';
  if (/^[\d ]+$/.test(number)) return 'Check the spaces in this number';
  return 'Use digits only, such as 1200';
}

/** Reads grams as people type them. Gives `{ grams }` or `{ problem }`, and never rounds. */
export function parseGrams(typed) {
  const text = plain(typed).trim().replace(/^\+/, '');
  const otherUnit = text.match(OTHER_UNIT)?.[1];
  if (otherUnit) return { problem: `Enter grams, not ${otherUnit.toLowerCase()}` };
  const number = text.replace(GRAM_SUFFIX, '');
  if (!WHOLE_NUMBER.test(number)) return { problem: problemWith(number) };
  return { grams: Number(number.replace(/\D/g, '')) };
}
