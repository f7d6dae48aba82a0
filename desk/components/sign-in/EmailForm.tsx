import { emailSchemaSaying } from "@bidcheck/contract";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { requestCode } from "@/api/endpoints/auth";
import { Button } from "@/components/common/Button";
import { ErrorNotice } from "@/components/common/Notice";
import { TextField } from "@/components/common/TextField";
import { useWords } from "@/hooks/useWords";

export function EmailForm({
  onDone,
}: {
  onDone(email: string): void;
}): ReactElement {
  const { signIn } = useWords();
  const [typed, setTyped] = useState("");
  const [tried, setTried] = useState(false);
  const sending = useMutation({
    mutationFn: requestCode,
    onSuccess: (_, sentTo) => onDone(sentTo),
  });
  const { data: email, error } = emailSchemaSaying(
    signIn.emailProblems,
  ).safeParse(typed);

  function withEmail(use: (email: string) => void): void {
    setTried(true);
    if (email) use(email);
  }

  return (
    <form
      noValidate
      action={() => withEmail(sending.mutate)}
      className="flex flex-col gap-3"
    >
      <TextField
        autoFocus
        label={signIn.emailLabel}
        placeholder={signIn.emailPlaceholder}
        inputMode="email"
        autoComplete="email"
        inputClassName="h-11"
        value={typed}
        onChange={setTyped}
        error={tried ? error?.issues[0]?.message : undefined}
      />
      <ErrorNotice error={sending.error} />
      <Button
        type="submit"
        label={signIn.sendCode}
        isPending={sending.isPending}
      />
      <Button
        variant="quiet"
        label={signIn.haveCode}
        onPress={() => withEmail(onDone)}
      />
    </form>
  );
}
