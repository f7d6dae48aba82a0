import { once } from "node:events";
import { createServer, request as forward } from "node:http";
import { pipeline } from "node:stream";

/**
 * A proxy before the server, which also sees a service worker's calls and counts what it sends.
 * Set `answer` to `(request, response) => true` to take a call over.
 */
export async function startProxy(target: string) {
  const sockets = [];
  const server = createServer((request, response) => {
    if (proxy.answer?.(request, response)) return;
    const { method, headers, url } = request;
    const call = forward(target + url, { method, headers }, (answer) => {
      response.writeHead(answer.statusCode, answer.headers);
      pipeline(answer, response, () => {});
    });
    pipeline(request, call, (error) => error && response.destroy());
  }).on("connection", (socket) => sockets.push(socket));
  await once(server.listen(0, "127.0.0.1"), "listening");
  const proxy = {
    url: `http://127.0.0.1:${server.address().port}`,
    answer: undefined,
    bytesSent: (): number =>
      sockets.reduce((sum, { bytesWritten }) => sum + bytesWritten, 0),
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
  return proxy;
}
