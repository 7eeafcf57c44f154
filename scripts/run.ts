import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const inRoot = (...parts: string[]) => join(fileURLToPath(new URL('..', import.meta.url)), ...parts);

/** Runs a program in view. If it fails it has said why, so this process ends with its status. */
export function run(program: string, args: string[], options: SpawnSyncOptions = {}) {
  const { status, error } = spawnSync(program, args, { cwd: inRoot(), stdio: 'inherit', ...options });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs a package's command with this Node, which needs no shell on any system. */
export function runPackage(name: string, command: string, args: string[], options?: SpawnSyncOptions) {
  const manifestPath = createRequire(import.meta.url).resolve(`${name}/package.json`);
  run(process.execPath, [join(manifestPath, '..', command), ...args], options);
}
