/** The number names this layout of keys. Each value carries its own format: see `stored-value.ts`. */
const ROOT = 'pestwork/1/';

export const LANGUAGE_KEY = `${ROOT}language`;
export const CACHE_ROOT = `${ROOT}parcels/`;
export const BUNDLE_ROOT = `${ROOT}acknowledged/`;

export const accountRoot = (userId: string) => `${ROOT}account/${userId}/`;
export const cacheRoot = (userId: string) => `${CACHE_ROOT}${userId}/`;
export const bundleRoot = (userId: string) => `${BUNDLE_ROOT}${userId}/`;

export const cacheFolder = (userId: string, projectId: string) => `${cacheRoot(userId)}${projectId}/`;
export const headerKey = (folder: string) => `${folder}header`;

export function readCacheKey(key: string) {
  const [userId = '', projectId = ''] = key.slice(CACHE_ROOT.length).split('/');
  return { userId, projectId, folder: cacheFolder(userId, projectId) };
}

/** Acknowledged changes under one key. The key says all that is needed until a restore, so launch reads none. */
export interface Bundle {
  projectId: string;
  databaseId: string;
  answeredMs: number;
  lastSequence: number;
  lastReceipt: string;
}

export function bundleKey(userId: string, bundle: Bundle) {
  const { projectId, databaseId, answeredMs, lastSequence, lastReceipt } = bundle;
  const parts = [projectId, databaseId, answeredMs, lastSequence, lastReceipt];
  return bundleRoot(userId) + parts.map(encodeURIComponent).join('/');
}

export function readBundleKey(key: string): Bundle {
  const parts = key.slice(BUNDLE_ROOT.length).split('/').map(decodeURIComponent);
  const [, projectId = '', databaseId = '', answeredMs, lastSequence, lastReceipt = ''] = parts;
  return {
    projectId,
    databaseId,
    answeredMs: Number(answeredMs),
    lastSequence: Number(lastSequence),
    lastReceipt,
  };
}

// In the secure store. The session is one entry, so that a token is never found beside another's profile.
export const SESSION_KEY = 'pestwork.1.session';
export const sentThroughKey = (userId: string) => `pestwork.1.sent-through.${userId}`;
