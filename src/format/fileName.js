// A mark counts only after a letter: many scripts need them, and emoji leave them behind.
const WORD = /[\p{L}\p{Nd}][\p{L}\p{M}\p{Nd}]*/gu;

export function manifestFileName(packName, extension) {
  const slug = packName.toLowerCase().normalize('NFC').match(WORD)?.join('-') ?? 'pack';
  return `${slug}-manifest.${extension}`;
}
