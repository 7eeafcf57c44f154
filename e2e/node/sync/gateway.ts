import { once } from 'node:events';
import { Agent, createServer, request as httpRequest } from 'node:http';
import { Refusal } from '@pestwork/core';

/** Stands between a phone and the test server, like the proxies and weak signals of a real day. */
export async function openGateway(serverUrl) {
  const faults = [];
  const agent = new Agent({ keepAlive: true });

  function forward(request, onReply) {
    const { method, headers } = request;
    request.pipe(
      httpRequest(serverUrl() + request.url, { method, headers, agent }, onReply).on('error', () =>
        request.socket.destroy(),
      ),
    );
  }

  const misbehaviours = {
    loseReply: (request) =>
      forward(request, (reply) => reply.resume().on('end', () => request.socket.destroy())),
    swallowReply: (request) => forward(request, (reply) => reply.resume()),
    timeOut: (request, response) =>
      forward(request, (reply) => reply.resume().on('end', () => response.writeHead(504).end())),
    storageDown: (_, response) =>
      response
        .writeHead(503, { 'content-type': 'application/json' })
        .end(JSON.stringify(new Refusal('storage_unavailable').toReply())),
    hang: (request) => request.resume(),
    portalPage: (_, response) =>
      response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Free Wi-Fi</h1>'),
    proxyError: (_, response) =>
      response.writeHead(500, { 'content-type': 'text/html' }).end('<h1>Error</h1>'),
    proxyForbids: (_, response) =>
      response.writeHead(403, { 'content-type': 'text/html' }).end('<h1>No</h1>'),
    slowDown: (_, response) => response.writeHead(429).end(),
    noSignal: (request) => request.socket.destroy(),
  };

  const gateway = {
    paths: [],
    /** For requests whose path matches; `times` of them, or until `mend`. */
    fail: (how, path = /./, times = Infinity) => faults.push({ how, path, times }),
    mend: () => faults.splice(0),
  };

  const listener = createServer((request, response) => {
    gateway.paths.push(request.url);
    const fault = faults.find(({ path, times }) => times > 0 && path.test(request.url));
    if (!fault)
      return forward(request, (reply) => reply.pipe(response.writeHead(reply.statusCode, reply.headers)));
    fault.times -= 1;
    misbehaviours[fault.how](request, response);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  return Object.assign(gateway, {
    url: `http://127.0.0.1:${listener.address().port}`,
    close() {
      listener.closeAllConnections();
      listener.close();
      agent.destroy();
    },
  });
}
