import type { Box, Category } from "@bidcheck/contract";
import type { Passage } from "@/utils/passage";

/** One citation of a draft's finding. */
export interface Mark {
  key: string;
  label: string;
  category: Category;
  active: boolean;
  passage: Passage;
  boxes: Box[];
}

export interface DocumentViewProps {
  documentId: string;
  marks: Mark[];
  /** The view scrolls to it whenever it is another object. */
  target: Passage | null;
  onSelect(passage: Passage): void;
  onOpenMark(key: string): void;
}
