import { expect, it } from 'vitest';
import { serverForSuite } from '../testing/crew';

const GROWER = '김순자 010-1234-5678';
const quotingError = () =>
  Object.assign(new TypeError(`invalid input "${GROWER}"\n    at ${GROWER}`), {
    code: '22P02',
    detail: GROWER,
  });

const lines = [];
const server = serverForSuite('sqlite', {
  log: { write: (line) => lines.push(line) },
  beforeRoutes(app) {
    app.get('/fails', () => Promise.reject(quotingError()));
    app.get('/fails-after-answering', async (_, reply) => {
      await reply.send({});
      throw quotingError();
    });
  },
});

it.each(['/fails', '/fails-after-answering'])(
  "logs where %s failed, and none of a grower's details",
  async (url) => {
    lines.length = 0;
    await server.app.inject({ url, query: { grower: GROWER } });

    await expect.poll(() => lines).toEqual([expect.stringMatching(/TypeError.*22P02.*errors\.test\.ts/)]);
    expect(lines[0]).not.toMatch(/김순자|-1234-/);
  },
);
