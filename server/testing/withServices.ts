// Runs the command in its arguments beside a private PostgreSQL and SeaweedFS, which the harness then uses.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startObjectStorage, startPostgres } from "./privateServices";

const [command, ...args] = process.argv.slice(2);
const [postgres, storage] = await Promise.all([
  startPostgres(),
  startObjectStorage(),
]);
try {
  const child = spawn(command, args, {
    stdio: "inherit",
    env: {
      ...process.env,
      TEST_DATABASE_URL: postgres.url,
      TEST_S3_ENDPOINT: storage.url,
      AWS_EC2_METADATA_DISABLED: "true",
    },
  });
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => child.kill(signal));
  const [code] = await once(child, "exit");
  process.exitCode = code ?? 1;
} finally {
  await Promise.all([postgres.stop(), storage.stop()]);
}
