// Serves the restored backup of release 1.0 to the app's Jest tests, until SIGTERM.
import { restoredParts } from "./firstRelease";
import { startTestServer } from "./harness";

const server = await startTestServer({ parts: await restoredParts() });
process.once("SIGTERM", () => void server.close());
console.log(server.url);
