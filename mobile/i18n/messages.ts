import { readProblem } from '@pestwork/core';
import type { TFunction } from 'i18next';

export interface FailureLike {
  code: string;
  message?: string;
  fields?: Record<string, string>;
}

/** A field problem's name becomes a sentence; any other text is taken as already translated. */
export function problemText(t: TFunction, message: string) {
  const known = readProblem(message);
  return known ? t(`problems.${known.name}`, { limit: known.limit }) : message;
}

/** A code from a newer server has no translation, so its own message stands in. */
export const failureText = (t: TFunction, { code, message }: FailureLike): string =>
  t(`failures.${code}`, { defaultValue: message ?? t('failures.unexpected') });
