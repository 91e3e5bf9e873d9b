// Letters whose accent Unicode does not split off, and the quotes that phone keyboards curl.
const PLAIN = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  '”': '"',
  '“': '"',
};
const UNSPLIT = new RegExp(`[${Object.keys(PLAIN).join('')}]`, 'g');

const fold = (text) =>
  text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(UNSPLIT, (letter) => PLAIN[letter]);

/** Gear in name order, ready to search. */
export const indexGear = (items) =>
  items
    .map((item) => ({ item, text: fold(`${item.name}\n${item.notes}`) }))
    .sort((a, b) => (a.text < b.text ? -1 : Number(a.text > b.text)));

/** The items whose name or notes hold every word of the query, whatever the case and accents. */
export function searchGear(index, query) {
  const words = fold(query).split(/\s+/);
  return index
    .filter(({ text }) => words.every((word) => text.includes(word)))
    .map(({ item }) => item);
}
