import { importResultSchema, Refusal } from '@pestwork/core';
import { importForm, workbookOf } from './workbooks';
import type { TestUser } from './test-server';

/** Sends a file, or a workbook made of rows, and gives the result or throws the refusal. */
export async function upload(
  user: TestUser,
  projectId: string,
  list: Buffer | Parameters<typeof workbookOf>[0],
  fields: Parameters<typeof importForm>[1] = { commit: true },
) {
  const file = Array.isArray(list) ? await workbookOf(list) : list;
  const payload = importForm(file, fields);
  const reply = (await user.inject({ method: 'POST', url: `/projects/${projectId}/import`, payload })).json();
  if (reply.error) throw new Refusal(reply.error.code, reply.error);
  return importResultSchema.parse(reply);
}
