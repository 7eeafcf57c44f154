import { fileURLToPath } from 'node:url';
import manifest from '../../../package.json' with { type: 'json' };
import { readSettings, type Settings } from '../settings';
import { UsageError } from './exit';
import { help } from './help';

interface Command {
  argument: string;
  /** Gives what to print. Each loads its own code, so that help appears at once. */
  run(settings: Settings, argument: string): Promise<string>;
}

const CARRIED_OVER =
  'Accounts, passwords, sign-ins and teams are as they were just now. Deletions and revoked codes still hold.';

const ACCESS_ENDED = `No later copy of this database could be read, so every sign-in and join code has been ended.
Phones keep their waiting changes, and send them after signing in.
Have these repeated if they were made after the backup:
  - account and project deletions
  - member removals
  - password changes and resets`;

const commands = new Map<string, Command>()
  .set('backup', {
    argument: 'the file to write',
    async run(settings, file) {
      const { backUp } = await import('./backups/back-up');
      await backUp(settings, file);
      return `Backed up to ${file}`;
    },
  })
  .set('restore', {
    argument: 'the backup file',
    async run(settings, file) {
      const { restore } = await import('./backups/restore');
      const { keptAt, isCarriedOver } = await restore(settings, file);
      return [
        `Restored ${file}. Phones will reload their projects and send their recent changes again.`,
        isCarriedOver ? CARRIED_OVER : ACCESS_ENDED,
        ...(keptAt ? [`The replaced database is kept at ${keptAt}`] : []),
      ].join('\n');
    },
  })
  .set('reset-password', {
    argument: "the account's e-mail address",
    async run(settings, email) {
      const { giveNewPassword } = await import('./new-password');
      const password = await giveNewPassword(settings, email);
      return `New password: ${password}\nThe account is signed out everywhere. Its user can change the password in Settings.`;
    },
  });

export async function runCommand(args: string[]) {
  if (args.includes('--help') || args.includes('-h')) return console.log(help);
  if (args.includes('--version') || args.includes('-v')) return console.log(manifest.version);

  const [name, argument, ...extra] = args;
  if (name === undefined) {
    const settings = readSettings();
    const { serve } = await import('./serve');
    return serve({ ...settings, webDir: settings.webDir ?? fileURLToPath(new URL('web', import.meta.url)) });
  }

  const option = args.find((word) => word.startsWith('-'));
  if (option) throw new UsageError(`There is no option ${option}.`);
  const command = commands.get(name);
  if (!command) throw new UsageError(`There is no command ${name}.`);
  if (!argument || extra.length > 0) throw new UsageError(`${name} takes one argument: ${command.argument}.`);
  console.log(await command.run(readSettings(), argument));
}
