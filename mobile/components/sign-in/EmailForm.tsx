import { cleanEmail, emailSchemaSaying } from "@bidcheck/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import * as z from "zod";
import { describeError, hasCode } from "@/api/errors";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { TextField } from "@/components/common/TextField";
import { useOnline } from "@/hooks/useOnline";
import { useWords } from "@/hooks/useWords";
import { abandonCode, bringOwnCode, sendCode } from "@/services/session";
import { haptics } from "@/utils/haptics";
import { suggestEmail } from "@/utils/suggestEmail";
import { FormCard } from "./Backdrop";
import { OfflineBanner } from "./OfflineBanner";

// The form keeps its error, so that is a code, which is worded when it is drawn.
const formSchema = z.object({
  email: emailSchemaSaying({
    empty: "empty",
    tooLong: "tooLong",
    space: "space",
    lettersBeforeAt: "lettersBeforeAt",
    mixedAlphabets: "mixedAlphabets",
    malformed: "malformed",
  }),
});

interface Props {
  initialEmail: string;
  onCodeExpected: () => void;
}

export function EmailForm({
  initialEmail,
  onCodeExpected,
}: Props): ReactElement {
  const words = useWords();
  const text = words.signIn;
  const online = useOnline();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({ control, name: "email" });
  const sending = useMutation({
    mutationFn: sendCode,
    onError: haptics.failure,
  });

  const submit = handleSubmit(({ email }) => {
    if (online && !sending.isPending)
      sending.mutate(email, { onSuccess: onCodeExpected });
  }, haptics.failure);
  const change = (email: string): void => {
    const corrected =
      sending.isPending && cleanEmail(email) !== sending.variables;
    if (corrected) void abandonCode();
    // The answer for the old address then leads nowhere.
    if (corrected || sending.isError) sending.reset();
    field.onChange(email);
  };
  const { error } = sending;
  const refusedAddress = hasCode(error, "address_refused");
  // After too many wrong tries, no code is taken either.
  const mayHoldCode =
    hasCode(error, "rate_limited") && error.details.detail !== "wrong_tries";
  const problems: Partial<Record<string, string>> = text.emailProblems;
  const suggestion = suggestEmail(field.value);

  return (
    <FormCard>
      <TextField
        ref={field.ref}
        label={text.emailLabel}
        icon="mail"
        hint={text.emailHint}
        error={
          refusedAddress
            ? describeError(words, error)
            : problems[fieldState.error?.message ?? ""]
        }
        placeholder={text.emailPlaceholder}
        value={field.value}
        onChangeText={change}
        onBlur={field.onBlur}
        onSubmitEditing={() => submit()}
        inputMode="email"
        autoComplete="email"
        textContentType="emailAddress"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {online && sending.isError && !refusedAddress && (
        <Banner
          announce
          icon="alert-circle"
          tone="accent"
          title={describeError(words, error)}
          action={
            mayHoldCode
              ? {
                  label: text.haveCode,
                  onPress: () =>
                    bringOwnCode(sending.variables).then(onCodeExpected),
                }
              : undefined
          }
        />
      )}
      {suggestion && (
        <Button
          variant="quiet"
          icon="edit-3"
          label={text.suggestion({ email: suggestion })}
          onPress={() => change(suggestion)}
        />
      )}
      {!online && <OfflineBanner />}
      <Button
        label={text.sendCode}
        disabled={!online}
        busy={sending.isPending}
        onPress={() => submit()}
      />
    </FormCard>
  );
}
