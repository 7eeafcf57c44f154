import { createHash } from 'node:crypto';
import { cpSync, existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import subsetFont from 'subset-font';
import type * as Tokens from '../../mobile/theme/tokens';
import { inRoot } from '../run';

// To Node, the app's workspace is CommonJS.
const { fonts } = createRequire(import.meta.url)('../../mobile/theme/tokens') as typeof Tokens;

const SOURCES = inRoot('mobile', 'assets', 'fonts');
const CACHE = inRoot('node_modules', '.cache', 'pestwork-fonts');
const FOLDER = '/assets/fonts';

const LICENCE_NAME_IDS = [13, 14];
const subsetting = {
  targetFormat: 'woff2' as const,
  preserveNameIds: LICENCE_NAME_IDS,
  keepFeatures: ['kern', 'calt'],
  noHinting: true,
};

const range = (first: number, last: number) =>
  Array.from({ length: last - first + 1 }, (_, at) => first + at);

const ascii = String.fromCodePoint(...range(0x20, 0x7e));
const syllables = range(0xac00, 0xd7a3).map((point) => String.fromCodePoint(point));

/** KS X 1001's rows of punctuation, letters, units and the 2,350 syllables of everyday Korean. */
const everydayKorean = new TextDecoder('euc-kr').decode(
  Uint8Array.from(
    [0xa1, 0xa2, 0xa4, 0xa7, 0xa8, ...range(0xb0, 0xc8)].flatMap((row) =>
      range(0xa1, 0xfe).flatMap((cell) => [row, cell]),
    ),
  ),
);

/** The licence reserves the name for the whole font. One of the same length leaves every offset as it is. */
function underOwnName(font: Buffer) {
  const [reserved, own] = ['Pretendard', 'PestworkKR'];
  const utf16 = (name: string) => name.replace(/./g, '\0$&');
  const bytes = font.toString('latin1').replaceAll(reserved, own).replaceAll(utf16(reserved), utf16(own));
  return Buffer.from(bytes, 'latin1');
}

/** Puts a font of only these characters into the site, and gives its address. */
async function writeSubset(site: string, weight: 'Regular' | 'Bold', characters: string) {
  const font = underOwnName(readFileSync(join(SOURCES, `Pretendard-${weight}.otf`)));
  const text = [...new Set(characters)].sort().join('');
  const hash = createHash('md5').update(font).update(text).update(JSON.stringify(subsetting)).digest('hex');
  const name = `${weight}.${hash}.woff2`;
  const cached = join(CACHE, name);
  if (!existsSync(cached)) {
    mkdirSync(CACHE, { recursive: true });
    writeFileSync(`${cached}.part`, await subsetFont(font, text, subsetting));
    renameSync(`${cached}.part`, cached);
  }
  cpSync(cached, join(site, FOLDER, name));
  return `${FOLDER}/${name}`;
}

const face = (family: string, url: string, unicodeRange = 'U+0-FFFF') =>
  `@font-face{font-family:"${family}";src:url("${url}");font-display:swap;unicode-range:${unicodeRange}}`;

/**
 * Cuts the font in three: the app's own words, everyday Korean, and the rare syllables, which have one
 * weight. A browser fetches a part only for a character that the parts declared after it lack.
 * Gives the markup for the page's head.
 */
export async function writeFonts(site: string, appText: string) {
  const rareSyllables = syllables.filter((syllable) => !everydayKorean.includes(syllable)).join('');
  const rare = await writeSubset(site, 'Regular', rareSyllables);
  cpSync(join(SOURCES, 'OFL.txt'), join(site, FOLDER, 'OFL.txt'));

  async function declare(family: string, weight: 'Regular' | 'Bold') {
    const everyday = await writeSubset(site, weight, everydayKorean);
    const own = await writeSubset(site, weight, ascii + appText);
    const faces = face(family, rare, 'U+AC00-D7A3') + face(family, everyday, 'U+A1-FFFF') + face(family, own);
    return `<link rel="preload" href="${own}" as="font" crossorigin><style>${faces}</style>`;
  }
  return (await declare(fonts.regular, 'Regular')) + (await declare(fonts.bold, 'Bold'));
}
