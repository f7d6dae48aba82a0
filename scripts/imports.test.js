import { readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import ts from "typescript";
import { expect, test } from "vitest";
import { ROOT, sourceFiles } from "./steps.js";

// A folder may import those after it. Folders that share an entry may import each other.
const APP_ORDER = [
  "app",
  "components",
  "hooks",
  "services",
  "api",
  "lib constants utils assets",
];
const SERVER_ORDER = [
  "stand-in",
  "cli",
  "backup",
  "assemble housekeeping http parts",
  "samples",
  "provider-client",
  "account",
  "check-routes",
  "drafts",
  "reports",
  "contents",
  "documents",
  "check-status",
  "notifications",
  "check-record",
  "auth",
  "reading",
  "provider-api",
  "infra",
];
const SHARED = ["catalogue", "contract"];
const WORKSPACES = {
  contract: { uses: [], portable: true },
  catalogue: { uses: ["contract"], portable: true },
  mobile: { uses: SHARED, order: APP_ORDER },
  desk: { uses: SHARED, order: APP_ORDER },
  server: { uses: [...SHARED, "package"], order: SERVER_ORDER },
};

const stepsOf = (path) => path.replace(/\.\w+$/, "").split("/");

/** The path within the project that a specifier names, or null for a library. */
function resolve(file, specifier) {
  if (specifier.startsWith(".")) return join(dirname(file), specifier);
  if (specifier.startsWith("@/")) return stepsOf(file)[0] + specifier.slice(1);
  return /^@bidcheck\/(.+)/.exec(specifier)?.[1] ?? null;
}

function isAllowed(file, specifier) {
  const [workspace, folder] = stepsOf(file);
  const { uses, order = [], portable } = WORKSPACES[workspace];
  if (specifier.startsWith("node:")) return !portable;
  if (specifier === "react") return !["services", "api"].includes(folder);
  const target = resolve(file, specifier);
  if (!target) return true;

  const [targetWorkspace, targetFolder] = stepsOf(target);
  if (targetWorkspace !== workspace) return uses.includes(targetWorkspace);
  // A folder that is not listed comes first, so nothing listed may import it.
  const rank = (name) =>
    order.findIndex((entry) => entry.split(" ").includes(name));
  const needsAlias = order === APP_ORDER && rank(folder) >= 0;
  if (needsAlias && specifier.startsWith("../")) return false;
  return rank(folder) <= rank(targetFolder);
}

test("every import runs down the order of folders", () => {
  const breaches = Object.keys(WORKSPACES)
    .flatMap(sourceFiles)
    .filter((file) => /\.tsx?$/.test(file))
    .flatMap((file) =>
      ts
        .preProcessFile(readFileSync(join(ROOT, file), "utf8"))
        .importedFiles.filter(({ fileName }) => !isAllowed(file, fileName))
        .map(({ fileName }) => `${file} imports ${fileName}`),
    );
  expect(breaches).toEqual([]);
}, 60_000);

test.each([
  ["server/infra/log.ts", "../auth/codes"],
  ["server/reports/read.ts", "../assemble"],
  ["server/http.ts", "./stand-in/faults"],
  ["server/cli/main.ts", "../../mobile/utils/dates"],
  ["mobile/services/toast.ts", "@/hooks/useNow"],
  ["mobile/services/toast.ts", "react"],
  ["mobile/hooks/useNow.ts", "../utils/dates"],
  ["mobile/app/App.tsx", "@bidcheck/server/parts"],
  ["desk/api/client.ts", "../../mobile/api/errors"],
  ["contract/email.ts", "@bidcheck/catalogue"],
  ["catalogue/words.ts", "node:fs"],
])("%s may not import %s", (file, specifier) => {
  expect(isAllowed(file, specifier)).toBe(false);
});

test("every control of the app is a Tappable, which guards against a double tap", () => {
  const bare = sourceFiles("mobile").filter((file) =>
    /<(Pressable|Touchable)/.test(readFileSync(join(ROOT, file), "utf8")),
  );
  expect(bare.sort()).toEqual([
    "mobile/components/common/TapCover.tsx",
    "mobile/components/common/Tappable.tsx",
  ]);
});
