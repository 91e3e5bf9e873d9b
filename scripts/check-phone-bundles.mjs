import assert from 'node:assert';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

// The typography module names each font by its folder, which holds one .ttf file.
const FONT_IMPORT = /\{ (\w+) \} from '(@expo-google-fonts\/[^']+)'/g;

const fonts = [...readFileSync('components/typography.js', 'utf8').matchAll(FONT_IMPORT)];
assert(fonts.length > 0, 'No font imports were found');

const { fileMetadata } = JSON.parse(readFileSync('dist-phones/metadata.json', 'utf8'));
for (const platform of ['ios', 'android']) {
  for (const [, name, folder] of fonts) {
    const hash = createHash('md5')
      .update(readFileSync(`node_modules/${folder}/${name}.ttf`))
      .digest('hex');
    assert(
      fileMetadata[platform].assets.some(({ path }) => path.endsWith(hash)),
      `${name} is not in the ${platform} bundle`,
    );
  }
}
console.log(`Both phone bundles carry all ${fonts.length} fonts`);
