import { fork, type ChildProcess } from 'node:child_process';
import { extname } from 'node:path';
import { Refusal, type MappingChoice, type RefusalCode } from '@pestwork/core';
import type { ParcelList } from './reading/read-list';

export interface ReaderRequest {
  file: Buffer;
  choice: MappingChoice;
}
export type ReaderReply =
  { list: ParcelList } | { refusal: RefusalCode; message: string } | { error: unknown };

const defaultCaps = { seconds: 20, heapMb: 512 };

/** One import sends its file three times (preview, check, save), so a reader is kept for a while. */
const IDLE_MS = 60_000;

const extension = extname(import.meta.url);
const ENTRY = new URL(`./import-worker${extension}`, import.meta.url);
const LOADER = extension === '.ts' ? ['--import', 'tsx'] : [];

function ask(reader: ChildProcess, request: ReaderRequest, seconds: number) {
  return new Promise<ReaderReply>((resolve, reject) => {
    const deadline = setTimeout(() => reader.kill('SIGKILL'), seconds * 1000);
    const settle = (finish: () => void) => {
      clearTimeout(deadline);
      reader.off('message', onReply).off('exit', onExit).off('error', onError);
      finish();
    };
    const onReply = (reply: ReaderReply) => settle(() => resolve(reply));
    const onError = (error: Error) => settle(() => reject(error));
    // The deadline and the heap cap both end it by a signal; an exit code means that it could not start.
    const onExit = (code: number | null) =>
      onError(
        code === null || code > 128
          ? new Refusal('file_too_complex')
          : new Error(`The list reader exited with ${code}`),
      );
    reader.on('message', onReply).on('exit', onExit).on('error', onError);
    reader.send(request, () => undefined);
  });
}

/** Reads lists in child processes, so that no file can stall or end the server. */
export function createReaderPool(overrides: Partial<typeof defaultCaps> = {}) {
  const caps = { ...defaultCaps, ...overrides };
  const running = new Set<ChildProcess>();
  const idle = new Map<ChildProcess, NodeJS.Timeout>();

  function wake(reader: ChildProcess) {
    clearTimeout(idle.get(reader));
    idle.delete(reader);
    return reader;
  }

  function start() {
    const reader = fork(ENTRY, {
      execArgv: [...LOADER, `--max-old-space-size=${caps.heapMb}`],
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    running.add(reader);
    return reader.on('exit', () => running.delete(wake(reader)));
  }

  async function read(file: Buffer, choice: MappingChoice): Promise<ParcelList> {
    const [waiting] = idle.keys();
    const reader = waiting ? wake(waiting) : start();
    const reply = await ask(reader, { file, choice }, caps.seconds);
    idle.set(reader, setTimeout(() => wake(reader).kill(), IDLE_MS).unref());
    if ('list' in reply) return reply.list;
    throw 'refusal' in reply ? new Refusal(reply.refusal, { message: reply.message }) : reply.error;
  }

  return {
    read,
    close() {
      for (const reader of running) wake(reader).kill();
    },
  };
}

export type ReaderPool = ReturnType<typeof createReaderPool>;
