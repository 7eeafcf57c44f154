import { fairShares, invalidInput, problem } from '@pestwork/core';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

const [BRACE, BRACKET, COMMA] = Buffer.from('{[,');

const described = new WeakMap<z.ZodType, JsonSchema>();

const isSchema = (part: unknown): part is JsonSchema => part instanceof Object && !Array.isArray(part);

const tooMany = (most: number, path: PropertyKey[] = []) =>
  invalidInput([{ path, message: problem('too_many', most) }]);

/** Parsing a million tiny values takes longer than anyone should wait, so they are counted by what opens them. */
export function requireFewValues(json: Buffer) {
  let values = 0;
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (byte === BRACE || byte === BRACKET || byte === COMMA) values++;
  }
  if (values > fairShares.valuesPerRequest) throw tooMany(fairShares.valuesPerRequest);
}

/** Gives how many items the value's lists hold in all. */
function countItems(schema: unknown, value: unknown, path: PropertyKey[]): number {
  if (!isSchema(schema) || !(value instanceof Object)) return 0;
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return Math.max(...choices.map((choice) => countItems(choice, value, path)));

  if (!Array.isArray(value)) {
    return Object.entries(schema.properties ?? {}).reduce(
      (sum, [name, field]) => sum + countItems(field, Reflect.get(value, name), [...path, name]),
      0,
    );
  }
  const most = schema.maxItems ?? fairShares.itemsPerRequest;
  if (value.length > most) throw tooMany(most, path);
  return value.reduce<number>(
    (sum, item, at) => sum + countItems(schema.items, item, [...path, at]),
    value.length,
  );
}

/** A schema looks at a list's length only after every item, which is slow for thousands of bad ones. */
export function requireBoundedLists(schema: z.ZodType, body: unknown) {
  const description =
    described.get(schema) ?? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  described.set(schema, description);
  const most = fairShares.itemsPerRequest;
  if (countItems(description, body, []) > most) throw tooMany(most);
}
