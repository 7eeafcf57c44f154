import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { causeOf } from '../../database/database';
import { StartupError } from '../../settings';

/**
 * Gives `work` a private folder inside `parent`, from which a finished file can be renamed into place,
 * so that a failure leaves nothing half written. Any failure is reported after the words in `failure`.
 */
export async function inStaging<Result>(
  parent: string,
  failure: string,
  work: (folder: string) => Promise<Result>,
) {
  try {
    await mkdir(parent, { recursive: true, mode: 0o700 });
    const folder = await mkdtemp(join(parent, '.pestwork-'));
    return await work(folder).finally(() => rm(folder, { recursive: true, force: true }));
  } catch (error) {
    throw new StartupError(`${failure}: ${causeOf(error)}`);
  }
}
