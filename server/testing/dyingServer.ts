// The real server, which kills itself at step KILL_AT_STEP of a deletion. A step is a statement
// of the transaction, the commit, or the removal of an object.
import { startServer } from "../assemble";
import { runUntilStopped } from "../cli/serve";
import { readSettings } from "../infra/settings";
import { openParts } from "../parts";

const parts = await openParts(readSettings(process.env));
let deleting = false;
let steps = 0;

function step() {
  if (deleting && ++steps === Number(process.env.KILL_AT_STEP))
    process.kill(process.pid, "SIGKILL");
}

const { transaction } = parts.database;
parts.database.transaction = async (work) => {
  const result = await transaction((tx) => {
    const prepare = tx.session.prepareQuery.bind(tx.session);
    tx.session.prepareQuery = (...query) => {
      step();
      return prepare(...query);
    };
    return work(tx);
  });
  step();
  return result;
};

const { remove } = parts.objects;
parts.objects.remove = (key) => remove(key).then(step);

const server = await startServer(parts, (router) => {
  router.addHook("onRequest", async ({ method }) => {
    deleting ||= method === "DELETE";
  });
});
runUntilStopped(server);
