import { execFileSync } from "node:child_process";
import { generateKeyPairSync } from "node:crypto";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { createSecureServer } from "node:http2";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { json } from "node:stream/consumers";
import { createApnsChannel } from "../infra/push";

/** Speaks APNs' HTTP/2 on loopback. `answers` holds the refusals to give, by device token. */
export async function startLocalApns() {
  const folder = mkdtempSync(join(tmpdir(), "apns-"));
  const [key, cert, signingKey] = ["key.pem", "cert.pem", "signing.p8"].map(
    (name) => join(folder, name),
  );
  const subject = [
    "-subj",
    "/CN=localhost",
    "-addext",
    "subjectAltName=DNS:localhost,IP:127.0.0.1",
  ];
  execFileSync(
    "openssl",
    [
      "req",
      "-x509",
      "-newkey",
      "rsa:2048",
      "-nodes",
      "-keyout",
      key,
      "-out",
      cert,
      ...subject,
    ],
    { stdio: "ignore" },
  );
  writeFileSync(
    signingKey,
    generateKeyPairSync("ec", { namedCurve: "P-256" }).privateKey.export({
      type: "pkcs8",
      format: "pem",
    }),
  );

  const received = [];
  const answers = new Map();
  const http2 = createSecureServer(
    { key: readFileSync(key), cert: readFileSync(cert) },
    async (request, response) => {
      const token = request.url.replace("/3/device/", "");
      received.push({
        token,
        headers: request.headers,
        body: await json(request),
      });
      const [status, reason] = answers.get(token)?.shift() ?? [200];
      response.writeHead(status).end(reason && JSON.stringify({ reason }));
    },
  );
  await new Promise((resolve) => http2.listen(0, "127.0.0.1", resolve));
  const { port } = http2.address();
  const openChannel = (connection = {}) =>
    createApnsChannel(
      {
        key: signingKey,
        keyId: "KEY",
        teamId: "TEAM",
        topic: "example.bidchecker",
        production: true,
      },
      {
        address: "127.0.0.1",
        port,
        ca: [readFileSync(cert)],
        ...connection,
      },
    );
  return {
    port,
    openChannel,
    close() {
      http2.close();
      rmSync(folder, { recursive: true });
    },
    answers,
    sentTo: (token) => received.filter((one) => one.token === token),
  };
}
