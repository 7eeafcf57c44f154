export * from './decide';
export type * from './facts';
export * from './kinds';
export * from './status-change';
export * from './to-decide';
