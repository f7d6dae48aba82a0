import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { describeError } from "@/api/errors";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Card } from "@/components/common/Card";
import { TextField } from "@/components/common/TextField";
import { strings } from "@/constants/strings";
import { useOnline } from "@/hooks/useOnline";
import { deleteMyData } from "@/services/session";
import { haptics } from "@/utils/haptics";

export function DeletionForm(): ReactElement {
  const text = strings.deletion;
  const online = useOnline();
  const [typed, setTyped] = useState("");
  const deleting = useMutation({
    mutationFn: deleteMyData,
    onSuccess: haptics.success,
    onError: haptics.failure,
  });

  const word = typed.trim();
  const confirmed = word === text.word;
  const wrongCase = !confirmed && word.toUpperCase() === text.word;
  const idleLabel = deleting.isError ? text.retry : text.confirm;

  return (
    <Card className="gap-4">
      {/* Return only closes the keyboard: this step takes a press of its own. */}
      <TextField
        label={text.confirmLabel}
        error={wrongCase ? text.needsCapitals : undefined}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {!online && (
        <Banner
          announce
          icon="wifi-off"
          title={strings.common.noConnection}
          message={text.offlineHint}
        />
      )}
      {online && deleting.isError && (
        <Banner
          announce
          icon="alert-circle"
          tone="accent"
          title={text.failed}
          message={describeError(deleting.error)}
        />
      )}
      <Button
        icon="trash-2"
        label={deleting.isPending ? text.deleting : idleLabel}
        disabled={!confirmed || !online}
        busy={deleting.isPending}
        onPress={() => deleting.mutate()}
      />
    </Card>
  );
}
