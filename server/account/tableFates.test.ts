import { expect, test } from "vitest";
import { describeTables } from "../infra/database/catalog";
import { serverSuite } from "../testing/suite";
import { TABLE_FATES } from "./tableFates";

const server = serverSuite();

test("every table says what a restore and a deletion do with it, and its shape allows that", async () => {
  const tables = await describeTables(server.context.db);
  expect(Object.keys(TABLE_FATES).sort()).toEqual(
    tables.map(({ name }) => name).sort(),
  );
  const staysAsItIs = (name) =>
    ["kept", "never restored"].includes(TABLE_FATES[name][0]);
  for (const { name, parents, columns } of tables) {
    const [onRestore, onDeletion] = TABLE_FATES[name];
    for (const parent of parents)
      expect(staysAsItIs(parent), `${name} refers to ${parent}`).toBe(
        staysAsItIs(name),
      );
    if (onRestore === "merged")
      expect([[], ["checks"]], name).toContainEqual(parents);
    if (onDeletion === "erased") expect(columns, name).toContain("check_id");
    if (onDeletion === "follows")
      expect(
        parents.filter((one) => one !== "checks"),
        name,
      ).not.toEqual([]);
    if (onDeletion === "untouched")
      expect(parents, name).not.toContain("checks");
  }
});
