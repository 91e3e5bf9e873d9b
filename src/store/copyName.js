import { PACK_NAME_LENGTH } from './schema';

/** "Alps copy", then "Alps copy 2", shortened where the name would be too long. */
export function copyName(name, takenNames) {
  const stem = [...name.replace(/ copy( \d+)?$/, '')];
  for (let number = 1; ; number += 1) {
    const suffix = number === 1 ? ' copy' : ` copy ${number}`;
    const candidate =
      stem
        .slice(0, PACK_NAME_LENGTH - suffix.length)
        .join('')
        .trimEnd() + suffix;
    if (!takenNames.includes(candidate)) return candidate;
  }
}
