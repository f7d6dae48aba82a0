import { cleanEmail, emailSchemaSaying } from "@bidcheck/contract";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { type AskedCode, requestCode } from "@/api/endpoints/auth";
import { Button } from "@/components/common/Button";
import { ErrorNotice } from "@/components/common/Notice";
import { TextField } from "@/components/common/TextField";
import { useWords } from "@/hooks/useWords";

export function EmailForm({
  typed,
  onType,
  onDone,
}: {
  typed: string;
  onType(text: string): void;
  onDone(asked: AskedCode): void;
}): ReactElement {
  const { signIn } = useWords();
  const [tried, setTried] = useState(false);
  const sending = useMutation({ mutationFn: requestCode });
  const { data: email, error } = emailSchemaSaying(
    signIn.emailProblems,
  ).safeParse(typed);

  function withEmail(use: (email: string) => void): void {
    setTried(true);
    if (email) use(email);
  }

  function change(text: string): void {
    // The answer for an address that has been corrected then leads nowhere.
    if (cleanEmail(text) !== sending.variables) sending.reset();
    onType(text);
  }

  return (
    <form
      noValidate
      onSubmit={(event) => {
        event.preventDefault();
        if (!sending.isPending)
          withEmail((to) =>
            sending.mutate(to, { onSuccess: (asked) => onDone(asked) }),
          );
      }}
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
        onChange={change}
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
        onPress={() => withEmail((to) => onDone({ email: to }))}
      />
    </form>
  );
}
