import type { AddressInfo } from 'node:net';
import ipaddr from 'ipaddr.js';
import { buildApp, type AppOptions } from './app';
import { openDatabase } from './database/open';
import { StartupError, type Settings } from './settings';

/** How long a stopping server waits for requests under way. */
const CLOSE_GRACE_MS = 5000;

/** After a restart every phone reconnects at once, and one that is turned away waits seconds to try again. */
const MOST_WAITING_CONNECTIONS = 4096;

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

function explainListenFailure(error: NodeJS.ErrnoException, { host, port }: Settings) {
  if (error.code === 'EADDRINUSE') return `Port ${port} is already in use. Set PORT to another one.`;
  if (error.code === 'EACCES') return `This user may not listen on port ${port}. Set PORT to 1024 or more.`;
  return `Cannot listen on ${host} (${error.code ?? error.message}). Set HOST to an address of this machine.`;
}

/** Others reach a server on loopback only through a proxy on the same machine, so that one is believed. */
function trustedProxies({ trustProxy, host }: Settings) {
  const isLoopback =
    host === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
  return trustProxy ?? (isLoopback ? ['loopback'] : 0);
}

export async function startServer(
  settings: Settings,
  options: Omit<AppOptions, 'database'> = {},
): Promise<RunningServer> {
  const database = await openDatabase(settings);
  const app = await buildApp({ ...settings, trustProxy: trustedProxies(settings), ...options, database });

  async function close() {
    const impatience = setTimeout(() => app.server.closeAllConnections(), CLOSE_GRACE_MS);
    await app.close();
    clearTimeout(impatience);
    await database.close();
  }

  try {
    await app.listen({ host: settings.host, port: settings.port, backlog: MOST_WAITING_CONNECTIONS });
  } catch (error) {
    await close();
    throw new StartupError(explainListenFailure(error as NodeJS.ErrnoException, settings));
  }
  const { port } = app.server.address() as AddressInfo;
  const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
  return { url: `http://${host}:${port}`, close };
}
