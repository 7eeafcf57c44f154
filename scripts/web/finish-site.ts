import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzipSync } from 'node:zlib';
import { inRoot } from '../run';
import { writeFonts } from './fonts';
import { iconSprite } from './icons';
import { writeServiceWorker } from './offline';

async function precompress(path: string) {
  const bytes = readFileSync(path);
  writeFileSync(`${path}.gz`, gzipSync(bytes, { level: 9 }));
  writeFileSync(`${path}.br`, await promisify(brotliCompress)(bytes));
}

/** Gives Expo's export the fonts and icons that these source files use, its worker, and compressed copies. */
export async function finishSite(site: string, sourceFiles: string[]) {
  const read = (kind: RegExp) =>
    sourceFiles
      .filter((path) => kind.test(path))
      .map((path) => readFileSync(inRoot(path), 'utf8'))
      .join('\n');

  const page = join(site, 'index.html');
  const html = readFileSync(page, 'utf8')
    .replace('</head>', `${await writeFonts(site, read(/\.(tsx?|json)$/))}</head>`)
    .replace('</body>', `${iconSprite(read(/\.tsx?$/))}</body>`);
  writeFileSync(page, html);
  rmSync(join(site, 'metadata.json'));

  await writeServiceWorker(site);
  const texts = readdirSync(site, { recursive: true, encoding: 'utf8' }).filter((name) =>
    /\.(html|js|css|ico)$/.test(name),
  );
  await Promise.all(texts.map((name) => precompress(join(site, name))));
}
