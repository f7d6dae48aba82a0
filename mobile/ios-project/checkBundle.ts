// Checks the Hermes export in dist/ios. Run it through `npm run check:ios`.
import { readFileSync } from "node:fs";
import { faultsIn, trackersIn } from "./releaseRules";

const MAX_BYTECODE_BYTES = 5_000_000;
const HERMES_MAGIC = "c61fbc03c103191f";

const readJson = <T>(path: string): T => JSON.parse(readFileSync(path, "utf8"));

const { fileMetadata } = readJson<{
  fileMetadata: { ios: { bundle: string } };
}>("dist/ios/metadata.json");
const bundle = `dist/ios/${fileMetadata.ios.bundle}`;
const bytecode = readFileSync(bundle);
const { sources, sourcesContent } = readJson<
  Record<"sources" | "sourcesContent", string[]>
>(`${bundle}.map`);
const { packages } = readJson<{ packages: object }>("../package-lock.json");

const faults = [
  ...sources.flatMap((path, index) =>
    faultsIn({ path, text: sourcesContent[index] ?? "" }),
  ),
  ...trackersIn(Object.keys(packages)).map(
    (name) => `${name} is for analytics, advertising or crash reports`,
  ),
];
if (bytecode.toString("hex", 0, 8) !== HERMES_MAGIC) {
  faults.push("The bundle is not Hermes bytecode");
}
if (bytecode.length > MAX_BYTECODE_BYTES) {
  faults.push(`The bytecode is over ${MAX_BYTECODE_BYTES} bytes`);
}

console.log(`${sources.length} modules, ${bytecode.length} bytes of bytecode.`);
for (const fault of faults) console.error(fault);
process.exitCode = faults.length > 0 ? 1 : 0;
