import { Refusal, type RefusalCode } from '@pestwork/core';
import { StorageFailure } from '@/storage/key-value';
import { Unreachable } from './api/api-client';

/** Anything that went wrong, as plain data that a screen can show. */
export interface Failure {
  code: RefusalCode | 'offline' | 'phone_storage' | 'unexpected';
  message: string;
  fields?: Refusal['fields'];
  beside?: Refusal['beside'];
}

export function toFailure(error: unknown): Failure {
  if (error instanceof Refusal) {
    const { code, message, fields, beside } = error;
    return { code, message, fields, beside };
  }
  if (error instanceof Unreachable) return { code: 'offline', message: error.message };
  if (error instanceof StorageFailure) return { code: 'phone_storage', message: error.message };
  return { code: 'unexpected', message: error instanceof Error ? error.message : String(error) };
}
