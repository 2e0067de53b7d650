import { once } from 'node:events';
import { createServer, request } from 'node:http';

/**
 * Stands between a device and the server. `mode` is `forward`, `dropRequests` or `dropResponses`.
 * `requests` lists what the device has tried to send, as "METHOD /path".
 */
export async function startProxy(serverUrl) {
  const proxy = { mode: 'forward', requests: [] };
  const httpServer = createServer((incoming, outgoing) => {
    const { method, url, headers, socket } = incoming;
    proxy.requests.push(`${method} ${url}`);
    if (proxy.mode === 'dropRequests') return socket.destroy();
    const upstream = request(
      `${serverUrl}${url}`,
      { method, headers, agent: false },
      (response) => {
        if (proxy.mode === 'dropResponses') return socket.destroy();
        response.pipe(outgoing.writeHead(response.statusCode, response.headers));
      },
    );
    incoming.pipe(upstream.on('error', () => socket.destroy()));
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  proxy.url = `http://127.0.0.1:${httpServer.address().port}`;
  proxy.stop = () => httpServer.close().closeAllConnections();
  return proxy;
}
