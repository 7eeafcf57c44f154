import { Refusal, type RefusalCode } from '@pestwork/core';
import { StorageFailure } from '@/storage/key-value';
import { Unreachable } from './api/api-client';

/** Anything that went wrong, as plain data that a screen can show. */
export interface Failure {
  code: RefusalCode | 'offline' | 'phone_storage' | 'unexpected';
  message: string;
  fields?: Record<string, string>;
}

export function toFailure(error: unknown): Failure {
  if (error instanceof Refusal) return { code: error.code, message: error.message, fields: error.fields };
  if (error instanceof Unreachable) return { code: 'offline', message: error.message };
  if (error instanceof StorageFailure) return { code: 'phone_storage', message: error.message };
  return { code: 'unexpected', message: error instanceof Error ? error.message : String(error) };
}
