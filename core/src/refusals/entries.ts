export type RefusalEntries = Record<string, readonly [status: number, message: string]>;

export { formatNumber as count } from '../rules/format-number';
