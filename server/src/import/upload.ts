import { invalidInput, mappingChoiceSchema, parseInput, problem, Refusal } from '@pestwork/core';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

const jsonText = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('is not JSON');
    return z.NEVER;
  }
});

const uploadSchema = z.object({
  file: z.instanceof(Buffer, { error: problem('required') }),
  mapping: z.preprocess(
    (given) => (typeof given === 'string' ? given : JSON.stringify(given ?? {})),
    jsonText.pipe(mappingChoiceSchema),
  ),
  commit: z.stringbool().default(false),
});

async function collectParts(request: FastifyRequest) {
  const parts: Record<string, unknown> = {};
  for await (const part of request.parts()) {
    parts[part.fieldname] = part.type === 'file' ? await part.toBuffer() : part.value;
  }
  return parts;
}

export async function readUpload(request: FastifyRequest) {
  const parts = await collectParts(request).catch((error: unknown) => {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError)
      throw new Refusal('file_too_large');
    throw invalidInput([{ path: [], message: 'is not a whole multipart form with one file' }]);
  });
  return parseInput(uploadSchema, parts);
}
