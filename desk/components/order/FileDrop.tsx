import type { DocumentRole } from "@bidcheck/contract";
import type { ReactElement } from "react";
import {
  type DropItem,
  DropZone,
  FileTrigger,
  Text,
} from "react-aria-components";
import { Button } from "@/components/common/Button";
import { useWords } from "@/hooks/useWords";
import { attach } from "@/services/attachments";
import { newKey } from "@/utils/newKey";

/** What Windows, macOS and Office leave in a folder unseen. */
const LITTER = /^(\.|~\$|thumbs\.db$|desktop\.ini$)/i;

async function* filesIn(
  items: Iterable<DropItem> | AsyncIterable<DropItem>,
): AsyncIterable<File> {
  for await (const item of items) {
    if (item.kind === "file") yield item.getFile();
    if (item.kind === "directory") yield* filesIn(item.getEntries());
  }
}

export function FileDrop(target: {
  checkId: string;
  role: DocumentRole;
}): ReactElement {
  const { attaching } = useWords();
  async function take(
    files: Iterable<File> | AsyncIterable<File> | null,
  ): Promise<void> {
    for await (const file of files ?? [])
      if (!LITTER.test(file.name)) attach({ ...target, file, key: newKey() });
  }
  return (
    <DropZone
      onDrop={({ items }) => take(filesIn(items))}
      className="flex flex-1 flex-col items-center justify-center gap-2 rounded-xl border border-dashed border-outline bg-canvas p-4 text-center data-[drop-target]:border-progress data-[focus-visible]:border-progress data-[drop-target]:bg-progress/10"
    >
      <Text slot="label" className="font-semibold">
        {attaching.drop[target.role]}
      </Text>
      <div className="flex flex-wrap justify-center gap-2">
        <FileTrigger allowsMultiple onSelect={take}>
          <Button variant="small" label={attaching.chooseFiles} />
        </FileTrigger>
        <FileTrigger acceptDirectory onSelect={take}>
          <Button variant="small" label={attaching.chooseFolder} />
        </FileTrigger>
      </div>
    </DropZone>
  );
}
