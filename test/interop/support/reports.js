import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';

/** Stands where the server would, and notes what the gateway reports. */
export const listenForReports = async ({ ports, gatewaySecret }) => {
  const reports = [];
  const server = http.createServer(async (request, response) => {
    const isAllowed =
      request.url === '/push/calls' &&
      request.headers.authorization === `Bearer ${gatewaySecret}`;
    if (isAllowed) reports.push(await json(request));
    response.writeHead(isAllowed ? 204 : 401).end();
  });
  await once(server.listen(ports.server, '127.0.0.1'), 'listening');
  return { reports, close: () => server.close() };
};
