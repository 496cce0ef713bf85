// Writes the Latin subset of each Inter weight to assets/fonts. Other scripts use the system font.
const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const subsetFont = require('subset-font');

const OUTPUT_DIRECTORY = 'assets/fonts';
const WEIGHT_NAMES = ['500Medium', '600SemiBold', '800ExtraBold'];
const FEATURE_TAGS = ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'];
// Latin with Romanian and Vietnamese letters, then punctuation, currency signs, arrows and minus.
const CHARACTER_PATTERN =
  /[ -\u017f\u01a0-\u01b0\u0218-\u021b\u1ea0-\u1ef9\u2000-\u206f\u20a0-\u20bf\u2190-\u2193\u2212]/;

const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code))
  .filter((character) => CHARACTER_PATTERN.test(character))
  .join('');

async function writeSubset(weightName) {
  const fileName = `Inter_${weightName}.ttf`;
  const font = readFileSync(require.resolve(`@expo-google-fonts/inter/${weightName}/${fileName}`));
  const options = { targetFormat: 'sfnt', keepFeatures: FEATURE_TAGS, noHinting: true };
  writeFileSync(`${OUTPUT_DIRECTORY}/${fileName}`, await subsetFont(font, characters, options));
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
WEIGHT_NAMES.forEach(writeSubset);
