import type { AxiosRequestConfig } from 'axios';

// Browsers refuse to keep more than 64 KB alive, and a character can take three bytes.
const MOST_CHARACTERS = 20_000;

/** Lets a small request finish although its tab is being closed. */
export const outlivePage = (body: unknown): AxiosRequestConfig =>
  JSON.stringify(body).length <= MOST_CHARACTERS
    ? { adapter: 'fetch', fetchOptions: { keepalive: true } }
    : {};
