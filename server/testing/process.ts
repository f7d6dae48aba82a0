import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";

export const BIDCHECK = fileURLToPath(
  new URL("../../bin/bidcheck.js", import.meta.url),
);

/** A child process with its output collected. `exited` gives the exit code, or null after a signal. */
export function launch(command, args, options = {}) {
  const child = spawn(command, args, {
    stdio: ["ignore", "pipe", "pipe"],
    ...options,
  });
  const printed = { stdout: "", stderr: "" };
  for (const name of ["stdout", "stderr"]) {
    child[name].setEncoding("utf8").on("data", (text) => {
      printed[name] += text;
    });
  }
  const endWithUs = () => child.kill("SIGKILL");
  process.setMaxListeners(0).on("exit", endWithUs);
  const exited: Promise<number | null> = once(child, "close")
    .then(([code]) => code)
    .finally(() => process.off("exit", endWithUs));
  return {
    child,
    printed,
    exited,
    output: () => printed.stdout + printed.stderr,
    stop(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    },
  };
}

/** Only `env` reaches it, so that no setting of the developer's shell does. */
export function launchBidcheck(env, args) {
  const { PATH, TMPDIR } = process.env;
  // Optimising the database's WebAssembly costs more than a short life gains from it.
  return launch(process.execPath, ["--liftoff-only", BIDCHECK, ...args], {
    env: { PATH, TMPDIR, PORT: "0", READ_AHEAD: "off", ...env },
  });
}

/** Runs a command to its end. */
export async function runBidcheck(env, args) {
  const { exited, printed } = launchBidcheck(env, args);
  return { code: await exited, ...printed };
}

/** Resolves once a launched server has printed its address, and rejects with its output if it ends first. */
export async function whenServing({ child, printed, exited, output, stop }) {
  const url: string = await new Promise((resolve, reject) => {
    child.stdout.on("data", () => {
      const address = /^Open (\S+)\/app\/$/m.exec(printed.stdout)?.[1];
      if (address) resolve(address);
    });
    exited.then(
      (code) =>
        reject(new Error(`The server ended with ${code}:\n${output()}`)),
      reject,
    );
  });
  return { url, pid: child.pid, output, stop };
}

/** The real server as a process of its own, on a free loopback port. Give it a DATA_DIR. */
export function spawnServer(env, args = ["serve"]) {
  return whenServing(launchBidcheck(env, args));
}
