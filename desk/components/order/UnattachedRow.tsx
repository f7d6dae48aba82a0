import { X } from "lucide-react";
import type { ReactElement } from "react";
import { isRefusal } from "@/api/errors";
import { Button } from "@/components/common/Button";
import { ChangeNotice } from "@/components/common/ChangeNotice";
import { IconButton } from "@/components/common/IconButton";
import { Notice } from "@/components/common/Notice";
import { Spinner } from "@/components/common/Spinner";
import { useWords } from "@/hooks/useWords";
import { attach, dismiss, type Unattached } from "@/services/attachments";

export function UnattachedRow({ entry }: { entry: Unattached }): ReactElement {
  const { attaching, fileRefusals, common, checks } = useWords();
  const { error, file } = entry;
  const sentences: Record<string, string> = {
    ...fileRefusals,
    ...attaching.refusals,
  };
  const isUnfit = isRefusal(
    error,
    "unsupported_type",
    "file_too_large",
    "empty_file",
  );
  const reason = isUnfit && sentences[error.body.detail ?? ""];
  return (
    <li className="flex flex-col gap-1.5 py-2.5">
      <div className="flex min-h-8 items-center gap-2">
        <span className="flex-1 font-semibold text-muted">{file.name}</span>
        {error ? (
          <>
            {!isUnfit && (
              <Button
                variant="small"
                label={common.retry}
                onPress={() => attach(entry)}
              />
            )}
            <IconButton
              icon={X}
              label={attaching.dismiss({ name: file.name })}
              onPress={() => dismiss(entry)}
            />
          </>
        ) : (
          <span role="status" className="flex gap-2 text-xs text-muted">
            <Spinner />
            {checks.uploadState.sending}
          </span>
        )}
      </div>
      {reason ? (
        <Notice tone="accent" title={reason} />
      ) : (
        <ChangeNotice error={error} />
      )}
    </li>
  );
}
