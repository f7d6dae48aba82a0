import {
  type DocumentRole,
  documentRoleSchema,
  removalReasonOf,
  type UploadedDocument,
} from "@bidcheck/contract";
import { useMutation } from "@tanstack/react-query";
import { Download, Trash2 } from "lucide-react";
import type { ReactElement } from "react";
import { downloadFile, setRole } from "@/api/endpoints/orders";
import { ChangeNotice } from "@/components/common/ChangeNotice";
import { IconButton } from "@/components/common/IconButton";
import { ErrorNotice } from "@/components/common/Notice";
import { Select } from "@/components/common/Select";
import { FileFacts } from "@/components/files/FileFacts";
import { useChange } from "@/hooks/queries/useChange";
import { useWords } from "@/hooks/useWords";

async function saveFile({ id, fileName }: UploadedDocument): Promise<void> {
  const href = URL.createObjectURL(await downloadFile(id));
  Object.assign(document.createElement("a"), {
    href,
    download: fileName,
  }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export function FileRow({
  file,
  onRemove,
}: {
  file: UploadedDocument;
  onRemove(): void;
}): ReactElement {
  const { attaching, reading, errors } = useWords();
  const role = useChange((chosen: DocumentRole) => setRole(file.id, chosen));
  const download = useMutation({ mutationFn: saveFile });
  const gone = removalReasonOf(file, Date.now());
  const name = file.fileName;
  return (
    <li className="flex flex-col gap-1.5 py-2.5">
      <div className="flex items-center gap-1">
        <span className="flex min-w-0 flex-1 flex-col pr-3 text-xs text-muted">
          <span className="text-sm font-semibold text-ink">{name}</span>
          {gone ? (
            errors.removed[gone === "request" ? "other" : gone]
          ) : (
            <FileFacts file={file} />
          )}
        </span>
        {!gone && (
          <>
            <Select
              bare
              label={attaching.role({ name })}
              value={role.isPending ? role.variables : file.role}
              options={documentRoleSchema.options.map((code) => [
                code,
                reading.roles[code],
              ])}
              onChange={role.mutate}
            />
            <IconButton
              icon={Download}
              label={attaching.download({ name })}
              isDisabled={download.isPending}
              onPress={() => download.mutate(file)}
            />
          </>
        )}
        {gone !== "provider" && (
          <IconButton
            icon={Trash2}
            label={attaching.removeNamed({ name })}
            onPress={onRemove}
          />
        )}
      </div>
      <ChangeNotice error={role.error} />
      <ErrorNotice error={download.error} />
    </li>
  );
}
