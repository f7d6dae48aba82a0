import { readableEmail } from "@bidcheck/contract";
import { STAFF_CODE_LENGTH } from "@bidcheck/contract/desk/staff";
import { useMutation } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";
import { type AskedCode, requestCode, verifyCode } from "@/api/endpoints/auth";
import { describeError, leavesUnknown } from "@/api/errors";
import { Button } from "@/components/common/Button";
import { ErrorNotice, Notice } from "@/components/common/Notice";
import { TextField } from "@/components/common/TextField";
import { useWords } from "@/hooks/useWords";
import { session } from "@/lib/session";

export function CodeForm({
  asked,
  attempt,
  onBack,
}: {
  asked: AskedCode;
  attempt: string;
  onBack(): void;
}): ReactElement {
  const words = useWords();
  const { signIn, desk } = words;
  const { email } = asked;
  const [code, setCode] = useState("");
  const verifying = useMutation({
    mutationFn: (digits: string) => verifyCode(email, digits, attempt),
    onSuccess: (tokens) => session.setState({ tokens, ended: false }),
  });
  const resending = useMutation({
    mutationFn: () => requestCode(email),
    onMutate() {
      setCode("");
      verifying.reset();
    },
  });

  function enter(typed: string): void {
    const digits = typed.replace(/\D/g, "").slice(0, STAFF_CODE_LENGTH);
    setCode(digits);
    if (digits.length === STAFF_CODE_LENGTH && digits !== code)
      verifying.mutate(digits);
  }

  function news(): ReactNode {
    const { error } = verifying;
    if (error && leavesUnknown(error))
      return (
        <Notice tone="waiting" title={signIn.verifyUnknown}>
          {describeError(words, error)}
        </Notice>
      );
    const refusal = error ?? resending.error;
    if (refusal) return <ErrorNotice error={refusal} />;
    return (
      (resending.isIdle ? asked : resending.data)?.unconfirmed && (
        <Notice tone="waiting" title={signIn.sendUnknown}>
          {signIn.sendUnknownHint}
        </Notice>
      )
    );
  }

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        if (!verifying.isPending) verifying.mutate(code);
      }}
      className="flex flex-col gap-3"
    >
      <p className="[overflow-wrap:anywhere]">
        {desk.codeSentTo({ email: readableEmail(email) })}
      </p>
      <TextField
        autoFocus
        label={desk.codeLabel}
        hint={signIn.codeHint}
        inputMode="numeric"
        autoComplete="one-time-code"
        inputClassName="h-12 text-center text-xl font-semibold tabular-nums tracking-[0.25em]"
        value={code}
        onChange={enter}
      />
      {news()}
      {resending.isSuccess && <Notice title={signIn.useNewest} />}
      <Button
        type="submit"
        label={desk.enter}
        isDisabled={code.length < STAFF_CODE_LENGTH}
        isPending={verifying.isPending}
      />
      <div className="flex flex-wrap justify-between">
        <Button variant="quiet" label={signIn.changeEmail} onPress={onBack} />
        <Button
          variant="quiet"
          label={signIn.sendNew}
          isPending={resending.isPending}
          onPress={() => resending.mutate()}
        />
      </div>
    </form>
  );
}
