import type { AxiosRequestConfig } from 'axios';

/** A phone's request goes on by itself when the app is left. */
export const outlivePage = (_body: unknown): AxiosRequestConfig => ({});
