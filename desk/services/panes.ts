// Which documents are open, and where.
import type { UploadedDocument } from "@bidcheck/contract";
import type { Passage } from "@/utils/passage";

export interface Pane {
  file: Pick<UploadedDocument, "id" | "role">;
  target: Passage | null;
}

/** The document with the same role gives way, so that tender and bid stay side by side. */
export function withShown(panes: Pane[], shown: Pane, beside = false): Pane[] {
  const open = panes.findIndex(({ file }) => file.id === shown.file.id);
  if (open >= 0) return panes.with(open, shown);
  const alike = panes.findLastIndex(
    ({ file }) => file.role === shown.file.role,
  );
  const isAdded = panes.length < 2 && (beside || alike < 0);
  return isAdded ? [...panes, shown] : panes.with(alike, shown);
}
