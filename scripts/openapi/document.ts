import {
  endpoints,
  historyEntrySchema,
  importMappingSchema,
  invitationSchema,
  parcelSchema,
  projectSchema,
  refusals,
  reportSchema,
  userSchema,
  WORKBOOK_TYPE,
  type Access,
  type Endpoint,
} from '@pestwork/core';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };
import { inRoot } from '../run';

export const documentPath = inRoot('docs', 'openapi.json');

const refusalSchema = z.looseObject({
  error: z.object({
    code: z.enum(Object.keys(refusals)),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional().describe('A problem name for each field at fault'),
  }),
  parcel: parcelSchema.optional().describe("With stale_version: the server's copy"),
});

const uploadSchema = z.object({
  file: z.file(),
  mapping: z.string().optional().describe('JSON: any of the fields of ImportMapping'),
  commit: z.enum(['true', 'false']).optional(),
});

const namedSchemas = new Map<unknown, string>([
  [userSchema, 'User'],
  [projectSchema, 'Project'],
  [parcelSchema, 'Parcel'],
  [invitationSchema, 'Invitation'],
  [historyEntrySchema, 'HistoryEntry'],
  [importMappingSchema, 'ImportMapping'],
  [reportSchema, 'Report'],
  [refusalSchema, 'Refusal'],
]);

const callers: Record<Access, string> = {
  public: 'Anyone.',
  signed_in: 'Anyone signed in.',
  member: 'Members of the project.',
  owner: 'The owner of the project.',
};

const reference = (name: string) => ({ $ref: `#/components/schemas/${name}` });

// Objects are described as they are read, so that they stay open to fields that a later version adds.
function toJsonSchema(schema: z.ZodType) {
  const { $schema, ...json } = z.toJSONSchema(schema, {
    io: 'input',
    override({ zodSchema, jsonSchema }) {
      const name = !Object.is(zodSchema, schema) && namedSchemas.get(zodSchema);
      if (!name) return;
      for (const keyword of Object.keys(jsonSchema)) Reflect.deleteProperty(jsonSchema, keyword);
      Object.assign(jsonSchema, reference(name));
    },
  });
  return json;
}

const content = (schema: z.ZodType, type = 'application/json') => ({
  [type]: { schema: toJsonSchema(schema) },
});

function parametersOf({ path, query = z.object() }: Endpoint) {
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    name,
    in: 'path',
    required: true,
    schema: { type: 'string' },
  }));
  const inQuery = Object.entries(toJsonSchema(query).properties ?? {});
  return [...inPath, ...inQuery.map(([name, schema]) => ({ name, in: 'query', schema }))];
}

function requestBodyOf(endpoint: Endpoint) {
  if (endpoint.form) {
    return { required: true, content: content(uploadSchema, 'multipart/form-data') };
  }
  return endpoint.body && { required: true, content: content(endpoint.body) };
}

function successOf({ download, reply }: Endpoint) {
  if (reply) return { 200: { description: 'Done', content: content(reply) } };
  if (download) return { 200: { description: 'A workbook', content: { [WORKBOOK_TYPE]: {} } } };
  return { 204: { description: 'Done' } };
}

export function openApiDocument() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const operations = (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    operations[endpoint.method.toLowerCase()] = {
      operationId,
      summary: endpoint.summary,
      description: callers[endpoint.access],
      security: endpoint.access === 'public' ? [] : [{ bearer: [] }],
      parameters: parametersOf(endpoint),
      requestBody: requestBodyOf(endpoint),
      responses: { ...successOf(endpoint), default: { $ref: '#/components/responses/Refused' } },
    };
  }
  const schemas = [...namedSchemas].map(
    ([schema, name]) => [name, toJsonSchema(schema as z.ZodType)] as const,
  );
  const document = {
    openapi: '3.1.0',
    info: { title: 'Pest Control Work Manager', version: manifest.version },
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: {
        Refused: {
          description: 'Refused',
          content: { 'application/json': { schema: reference('Refusal') } },
        },
      },
      schemas: Object.fromEntries(schemas),
    },
  };
  return `${JSON.stringify(document, null, 2)}\n`;
}
