export type RefusalEntries = Record<string, readonly [status: number, message: string]>;

export const count = (value: number) => value.toLocaleString('en-US');
