import { resolve } from 'node:path';
import { z } from 'zod';

/** A problem that the operator can put right, so its message is shown without a stack. */
export class StartupError extends Error {}

const PORT_RANGE = 'must be a whole number from 0 to 65535';
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

/** A count of proxies in front of the server, or their addresses. */
const trustedProxies = z
  .string()
  .transform((text) => {
    if (text === 'true' || text === 'false') return Number(text === 'true');
    return /^\d$/.test(text) ? Number(text) : text.split(',').map((address) => address.trim());
  })
  .refine(
    (value) => typeof value === 'number' || proxyAddress.array().safeParse(value).success,
    'must be the number of proxies in front of the server, or a comma-separated list of their addresses',
  );

const environmentSchema = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_RANGE)
    .transform(Number)
    .pipe(z.number().max(65_535, PORT_RANGE))
    .default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TRUST_PROXY: trustedProxies.optional(),
  WEB_DIR: z.string().optional(),
  MAP_TILE_URL: z
    .string()
    .regex(
      /^https?:\/\/(\{s\}\.)?[\w.-]+(:\d+)?\/(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})\S+$/,
      'must look like https://tiles.example.com/{z}/{x}/{y}.png',
    )
    .optional(),
  MAP_TILE_ATTRIBUTION: z.string().max(200, 'must have at most 200 characters').optional(),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  trustProxy?: number | string[];
  webDir?: string;
  mapTileUrl?: string;
  mapAttribution?: string;
}

/** A variable that is set but blank counts as not set. */
export function readSettings(environment: Record<string, string | undefined> = process.env): Settings {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(given));
  if (error) {
    throw new StartupError(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join('\n'));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    trustProxy: data.TRUST_PROXY,
    webDir: data.WEB_DIR && resolve(data.WEB_DIR),
    mapTileUrl: data.MAP_TILE_URL,
    mapAttribution: data.MAP_TILE_ATTRIBUTION,
  };
}
