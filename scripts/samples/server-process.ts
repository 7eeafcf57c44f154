import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export type Environment = Record<string, string | undefined>;

const running = new Set<ChildProcess>();
process.once('exit', () => running.forEach((child) => child.kill('SIGKILL')));

/** Runs a Node program on a free loopback port. It inherits no setting that could lead it to real data. */
export function launch(program: string, args: string[], env: Environment, execArgv: string[] = []) {
  const { PATH, SystemRoot } = process.env;
  const child = fork(program, args, {
    env: { PATH, SystemRoot, HOST: '127.0.0.1', PORT: '0', ...env },
    execArgv,
    silent: true,
  });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream?.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const ended = once(child, 'close').then(([status]) => {
    running.delete(child);
    return { status: status as number | null, output };
  });
  return { child, ended, output: () => output };
}

/** Launches a server and waits until it prints its address. */
export async function launchServer(program: string, env: Environment, execArgv?: string[]) {
  const { child, ended, output } = launch(program, [], env, execArgv);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout?.on('data', function findAddress() {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(output());
      if (!address) return;
      child.stdout?.off('data', findAddress);
      resolve(address[0]);
    });
    ended.then(() => reject(new Error(`The server ended before it was ready:\n${output()}`)), reject);
  });
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return ended;
  }
  return { url, child, output, stop };
}

export type ServerProcess = Awaited<ReturnType<typeof launchServer>>;
