import type { Source } from "./types";

export function folderName({ checkId, kind, id }: Source): string {
  return `${checkId}_${kind}_${id}`;
}

export function sourceOfFolder(name: string): Source {
  const [checkId = "", kind, id = ""] = name.split("_");
  return { checkId, kind: kind === "report" ? kind : "document", id };
}
