// Nothing here connects: a pg client does so only when told.
import pg from "pg";
import { expect, test, vi } from "vitest";
import { OperatorError } from "./errors";
import { readSettings } from "./settings";

const REMOTE = "postgres://bids:secret@db.example.com/bids";

function readByPg(DATABASE_URL) {
  const { databaseUrl } = readSettings({ DATABASE_URL });
  return new pg.Client({ connectionString: databaseUrl });
}

test.each([
  [REMOTE],
  [`${REMOTE}?sslmode=`],
  [`${REMOTE}?ssl=false`],
  ["postgresql://192.0.2.1:5432/bids"],
  ["postgres://[2001:db8::1]/bids"],
  ["postgres://localhost/bids?host=db.example.com"],
  ["postgres://bids@/bids?host=db.example.com"],
  ["postgres:///bids", "db.example.com"],
])("%s needs an sslmode", (DATABASE_URL, PGHOST) => {
  expect(() => readSettings({ DATABASE_URL, PGHOST })).toThrow(
    /^DATABASE_URL: .*sslmode=verify-full/,
  );
});

test.each([
  ["postgres://bids@127.0.0.1/bids", "127.0.0.1"],
  ["postgres://[::1]:5432/bids", "::1"],
  ["postgres://LocalHost/bids?user=bids@office", "LocalHost"],
  ["postgres://bids@/bids?host=/run/postgresql", "/run/postgresql"],
  ["postgres://%2Frun%2Fpostgresql/bids", "/run/postgresql"],
])("%s is on this machine and needs none", (address, host) => {
  expect(readByPg(address)).toMatchObject({ host, ssl: false });
});

test.each([
  ["verify-full", {}],
  ["verify-ca", {}],
  ["require", {}],
  ["prefer", {}],
  ["no-verify", { rejectUnauthorized: false }],
  ["require&uselibpqcompat=true", { rejectUnauthorized: false }],
  ["disable", false],
])("sslmode=%s gives the TLS options %j, with no warning", (mode, options) => {
  const warn = vi.spyOn(process, "emitWarning");
  expect(readByPg(`${REMOTE}?sslmode=${mode}`).ssl).toEqual(options);
  expect(warn).not.toHaveBeenCalled();
});

test.each(["allow", "Disable", "off"])("sslmode=%s is refused", (mode) => {
  expect(() => readByPg(`${REMOTE}?sslmode=${mode}`)).toThrow(/must be verify/);
});

test.each(["Xy/z9", "Xy#z9", "Xy?z9", "12/z9", "#z9", "12?z9", "Xy%e9z9"])(
  "the password %s is explained without being shown, and works once escaped",
  (password) => {
    for (const [name, scheme] of [
      ["DATABASE_URL", "postgres"],
      ["SMTP_URL", "smtp"],
    ]) {
      const read = () =>
        readSettings({ [name]: `${scheme}://bids:${password}@localhost/bids` });
      expect(read).toThrow(OperatorError);
      expect(read).toThrow(new RegExp(`^${name}: .*%2F`));
      expect(read).not.toThrow("z9");
    }
    const escaped = encodeURIComponent(password);
    expect(readByPg(`postgres://bids:${escaped}@localhost/b`).password).toBe(
      password,
    );
  },
);

test.each(["a@b", "50%off", "a:b c"])("the password %s works bare", (word) => {
  expect(readByPg(`postgres://bids:${word}@localhost/b`).password).toBe(word);
});

test("S3_UNVERSIONED takes one word only", () => {
  expect(() => readSettings({ S3_UNVERSIONED: "no" })).toThrow(/^S3_UNVERS/);
});
