import { Refusal } from '@pestwork/core';
import type { ReaderReply, ReaderRequest } from './reader-pool';
import { readList } from './reading/read-list';

async function answer({ file, choice }: ReaderRequest): Promise<ReaderReply> {
  try {
    return { list: await readList(file, choice) };
  } catch (error) {
    return error instanceof Refusal ? { refusal: error.code, message: error.message } : { error };
  }
}

process.on('message', (request: ReaderRequest) => {
  void answer(request).then((reply) => process.send?.(reply));
});
