import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { inRoot, runPackage } from './run';

const NOT_SOURCE = /^(\.|(node_modules|dist|android|ios|testing)$)|\.test\.tsx?$/;

const sourceFiles = (path: string): string[] =>
  statSync(inRoot(path)).isDirectory()
    ? readdirSync(inRoot(path))
        .filter((name) => !NOT_SOURCE.test(name))
        .flatMap((name) => sourceFiles(join(path, name)))
    : [path];

function fingerprint(sources: string[]) {
  const hash = createHash('sha256');
  for (const path of [...sources, 'core', 'package-lock.json', 'scripts/builds.ts'].flatMap(sourceFiles)) {
    hash.update(path).update(readFileSync(inRoot(path)));
  }
  return hash.digest('hex');
}

async function buildIfStale(name: string, output: string, sources: string[], make: () => unknown) {
  const stamp = inRoot('dist', `.${name}-sources`);
  const current = fingerprint(sources);
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return output;
  console.error(`Building the ${name}…`);
  rmSync(stamp, { force: true });
  mkdirSync(inRoot('dist'), { recursive: true });
  await make();
  writeFileSync(stamp, current);
  return output;
}

export function exportApp(platforms: string[], outputDir: string, ...flags: string[]) {
  const args = platforms.flatMap((platform) => ['--platform', platform]);
  runPackage('expo', 'bin/cli', ['export', ...args, '--output-dir', outputDir, ...flags], {
    cwd: inRoot('mobile'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    // Standard output is left to the benchmark's tables.
    stdio: ['ignore', process.stderr, process.stderr],
  });
}

/** The folder of the browser app: WEB_DIR as it is, or else a current build. */
export async function buildWeb() {
  const output = inRoot('dist', 'web');
  async function make() {
    exportApp(['web'], output);
    const { finishSite } = await import('./web/finish-site');
    await finishSite(output, sourceFiles('mobile'));
  }
  return process.env.WEB_DIR ?? buildIfStale('web', output, ['mobile', 'scripts/web'], make);
}

/** Bundles the `pestwork` command with all that it needs but SQLite's native module, and gives its path. */
export async function bundleServer(outdir: string) {
  await build({
    absWorkingDir: inRoot(),
    entryPoints: {
      pestwork: 'server/src/cli/main.ts',
      'import-worker': 'server/src/import/import-worker.ts',
    },
    outdir,
    bundle: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    external: ['better-sqlite3'],
    // Node keeps the source in memory, at twice the size if a comment is not ASCII. Names stay, for stack traces.
    minifyWhitespace: true,
    lineLimit: 120,
    legalComments: 'linked',
    logOverride: { 'package.json': 'silent' },
    // The bundled CommonJS packages load Node's own modules with require.
    banner: {
      js: `import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);`,
    },
  });
  return join(outdir, 'pestwork.js');
}

/** The path of a current `pestwork` command. */
export const buildServer = () =>
  buildIfStale('server', inRoot('dist', 'pestwork.js'), ['server', 'package.json'], () =>
    bundleServer(inRoot('dist')),
  );
