// npm runs this before it packs the project or installs it from git, and after a plain install.
import { spawnSync } from 'node:child_process';
import { realpathSync } from 'node:fs';

const { INIT_CWD = '.', npm_command: command = '' } = process.env;
const isPlainInstall = !['pack', 'publish'].includes(command) && realpathSync(INIT_CWD) === realpathSync('.');

if (!isPlainInstall) {
  // Standard output is kept for results: `npm pack` prints its file name there.
  const { status } = spawnSync('npm run build', { shell: true, stdio: ['ignore', 2, 2] });
  process.exit(status ?? 1);
}
