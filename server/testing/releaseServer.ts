// Serves the restored backup of the release in its argument to the app's Jest tests, until SIGTERM.
import { startTestServer } from "./harness";
import { openRelease } from "./releases";

const parts = await openRelease(process.argv[2]).restoredParts();
const server = await startTestServer({ parts });
process.once("SIGTERM", () => void server.close());
console.log(server.url);
