import { startServer, type RunningServer } from '../../server/src/server';
import { scratchStorage } from '../../server/src/testing/databases';
import { cheapPasswordCost } from '../../server/src/testing/test-server';

/** Runs with real time, from wherever it was last put. */
function movableClock() {
  let offset = 0;
  const now = () => Date.now() + offset;
  return {
    now,
    iso: () => new Date(now()).toISOString(),
    set: (instant: string) => void (offset = Date.parse(instant) - Date.now()),
    advance: (milliseconds: number) => void (offset += milliseconds),
  };
}

/** The real server on a new data folder. It keeps its address and its data through a stop and a start. */
export async function openLiveServer() {
  const storage = await scratchStorage('sqlite');
  const clock = movableClock();
  const settings = { dataDir: storage.dataDir, webDir: process.env.WEB_DIR, host: '127.0.0.1', port: 0 };
  let running: RunningServer | undefined;

  async function start() {
    running = await startServer(settings, { now: clock.now, passwordCost: cheapPasswordCost });
    settings.port = Number(new URL(running.url).port);
    return running.url;
  }

  async function stop() {
    await running?.close();
    running = undefined;
  }

  return {
    url: await start(),
    settings,
    clock,
    start,
    stop,
    restart: () => stop().then(start),
    close: () => stop().then(storage.remove),
  };
}

export type LiveServer = Awaited<ReturnType<typeof openLiveServer>>;
