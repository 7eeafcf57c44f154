export type RefusalEntries = Record<string, readonly [status: number, message: string]>;
