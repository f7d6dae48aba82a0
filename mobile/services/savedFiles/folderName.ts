import type { Source } from "./types";

export function folderName({ checkId, kind, id, edition }: Source): string {
  return [checkId, kind, id, edition].filter(Boolean).join("_");
}

export function sourceOfFolder(name: string): Source {
  const [checkId = "", kind, id = "", edition] = name.split("_");
  return { checkId, kind: kind === "report" ? kind : "document", id, edition };
}
