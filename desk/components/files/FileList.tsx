import { ACCEPTED_TYPES, type UploadedDocument } from "@bidcheck/contract";
import {
  Columns2,
  FileImage,
  FilePenLine,
  FileSpreadsheet,
  FileText,
  type LucideIcon,
} from "lucide-react";
import type { ReactElement, ReactNode } from "react";
import { useStore } from "zustand";
import { IconButton } from "@/components/common/IconButton";
import { TONES } from "@/constants/theme";
import { useReview } from "@/hooks/useReview";
import { useWords } from "@/hooks/useWords";
import { FileFacts } from "./FileFacts";

function iconOf({ mimeType, signatures }: UploadedDocument): LucideIcon {
  if (signatures.length > 0) return FilePenLine;
  if (mimeType === ACCEPTED_TYPES.xlsx) return FileSpreadsheet;
  return mimeType.startsWith("image/") ? FileImage : FileText;
}

function FileRow({ file }: { file: UploadedDocument }): ReactElement {
  const { reading } = useWords();
  const { panes, show } = useReview();
  const isOpen = useStore(panes, (open) =>
    open.some((pane) => pane.file.id === file.id),
  );
  const Icon = iconOf(file);
  const name = file.fileName;
  return (
    <li
      className={`group relative rounded-xl ${isOpen ? "bg-canvas" : "hover:bg-canvas"}`}
    >
      <button
        type="button"
        aria-current={isOpen}
        onClick={() => show(file)}
        className="flex w-full items-start gap-2 rounded-xl p-2 text-left"
      >
        <span
          className={`rounded-lg p-2 ${TONES[isOpen ? "progress" : "neutral"]}`}
        >
          <Icon size={16} />
        </span>
        <span className="flex min-w-0 flex-col self-center text-xs text-muted [overflow-wrap:anywhere]">
          <span className="text-[13px] font-semibold text-ink">{name}</span>
          <FileFacts file={file} />
        </span>
      </button>
      {!isOpen && (
        <span className="absolute right-1 top-2 rounded-lg bg-paper opacity-0 shadow-lift focus-within:opacity-100 group-hover:opacity-100">
          <IconButton
            icon={Columns2}
            label={reading.openBeside({ name })}
            onPress={() => show(file, null, true)}
          />
        </span>
      )}
    </li>
  );
}

export function FileList(): ReactNode {
  const { reading } = useWords();
  const { files } = useReview();
  return (
    <>
      {(["bid", "tender"] as const).map((role) => {
        const group = files.filter((file) => file.role === role);
        return (
          group.length > 0 && (
            <div key={role}>
              <h2 className="group-label px-2 pb-1 pt-3">
                {reading.roles[role]}
              </h2>
              <ul className="flex flex-col gap-0.5">
                {group.map((file) => (
                  <FileRow key={file.id} file={file} />
                ))}
              </ul>
            </div>
          )
        );
      })}
    </>
  );
}
