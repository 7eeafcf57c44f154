export * from './decide';
export * from './kinds';
export * from './status-change';
export * from './to-decide';
