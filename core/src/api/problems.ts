import type { z } from 'zod';
import { Refusal } from '../refusals';

/** What can be wrong with one field. Schemas give these names as messages, so the app can translate them. */
export const fieldProblems = {
  required: 'is required',
  too_long: 'can have up to {{limit}} characters',
  too_many: 'can have up to {{limit}} items',
  too_short: 'needs at least {{limit}} characters',
  bad_characters: 'has characters that cannot be stored',
  not_email: 'is not an e-mail address',
  not_date: 'is not a date between 2000 and 2099 (YYYY-MM-DD)',
  not_number: 'is not a number',
  not_positive: 'must be greater than 0',
  too_big: 'can be at most {{limit}}',
  too_small: 'must be at least {{limit}}',
  end_before_start: 'must not be before the start',
  latitude_range: 'must be between 33 and 39',
  longitude_range: 'must be between 124 and 132',
} as const;

export type FieldProblem = keyof typeof fieldProblems;

export const problem = (name: FieldProblem, limit?: number) =>
  limit === undefined ? name : `${name}:${limit}`;

/** Takes apart what `problem` made; null for any other message. */
export function readProblem(message: string): { name: FieldProblem; limit?: number } | null {
  const [name = '', limit] = message.split(':');
  if (!Object.hasOwn(fieldProblems, name)) return null;
  return { name: name as FieldProblem, limit: limit === undefined ? undefined : Number(limit) };
}

export function describeProblem(field: string, message: string) {
  const known = readProblem(message);
  if (!known) return `${field}: ${message}`;
  return `${field} ${fieldProblems[known.name].replace('{{limit}}', String(known.limit))}`;
}

const MOST_PROBLEMS_NAMED = 10;

export function invalidInput(issues: readonly { path: readonly PropertyKey[]; message: string }[]) {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues.slice(0, MOST_PROBLEMS_NAMED)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  const causes = Object.entries(fields).map(([field, message]) => describeProblem(field, message));
  return new Refusal('invalid_input', { message: `${causes.join('; ')}.`, fields });
}

const boundProblems: Partial<Record<string, FieldProblem>> = {
  'too_big array': 'too_many',
  'too_big string': 'too_long',
  'too_big number': 'too_big',
  'too_big int': 'too_big',
  'too_small array': 'required',
  'too_small string': 'too_short',
  'too_small number': 'too_small',
  'too_small int': 'too_small',
};

/** Words every bound that a schema sets without words of its own. */
const nameBound: z.core.$ZodErrorMap = (issue) => {
  if (issue.code !== 'too_big' && issue.code !== 'too_small') return undefined;
  const name = boundProblems[`${issue.code} ${issue.origin}`];
  const limit = Number(issue.code === 'too_big' ? issue.maximum : issue.minimum);
  return name && problem(name, name === 'required' ? undefined : limit);
};

export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input, { error: nameBound });
  if (!result.success) throw invalidInput(result.error.issues);
  return result.data;
}
