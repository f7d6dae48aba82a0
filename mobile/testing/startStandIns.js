const { STAND_IN, spawnServer } = require("./serverProcess");

/** One for each worker, since a test's faults hit every caller of its server. */
module.exports = async ({ maxWorkers }) => {
  globalThis.standIns = await Promise.all(
    Array.from({ length: maxWorkers }, async (_, index) => {
      const server = await spawnServer(`${STAND_IN} --empty`);
      process.env[`STAND_IN_${index + 1}`] = server.url;
      return server;
    }),
  );
};
