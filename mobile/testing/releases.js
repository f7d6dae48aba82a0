// Opens the folders server/testing/release-*/, which hold what each release stored.
const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");
const { gunzipSync } = require("node:zlib");
const { standInSuite } = require("./standIn");

const FIXTURES = join(__dirname, "../../server/testing");

const VERSIONS = readdirSync(FIXTURES).flatMap(
  (name) => /^release-(.+)$/.exec(name)?.[1] ?? [],
);

/** As `standInSuite`, with today's server on that release's backup. */
function releaseSuite(version) {
  const read = (name) =>
    readFileSync(join(FIXTURES, `release-${version}`, name));
  return {
    server: standInSuite(`server/testing/releaseServer.ts ${version}`),
    contents: JSON.parse(read("contents.json")),
    readDump: (name) => JSON.parse(gunzipSync(read(`${name}.json.gz`))),
  };
}

module.exports = { releaseSuite, VERSIONS };
