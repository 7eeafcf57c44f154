import { StartupError } from '../settings';

export class UsageError extends StartupError {
  constructor(problem: string) {
    super(`${problem}\nRun pestwork --help for the commands and settings.`);
  }
}

/** Shows what the operator can put right as a message, and anything else with its stack. */
export async function exitOnFailure(work: () => Promise<void>) {
  try {
    await work();
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exitCode = error instanceof UsageError ? 2 : 1;
  }
}
