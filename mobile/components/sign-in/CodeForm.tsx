import { type ReactElement, useRef } from "react";
import type { TextInput } from "react-native";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Hint } from "@/components/common/Text";
import { useCodeEntry } from "@/hooks/useCodeEntry";
import { useOnline } from "@/hooks/useOnline";
import { useWords } from "@/hooks/useWords";
import type { PendingCode } from "@/services/session/stored";
import { FormCard } from "./Backdrop";
import { CodeBoxes } from "./CodeBoxes";
import { OfflineBanner } from "./OfflineBanner";

interface Props {
  email: string;
  code: PendingCode;
}

export function CodeForm({ email, code }: Props): ReactElement {
  const text = useWords().signIn;
  const online = useOnline();
  const form = useCodeEntry(email, code);
  const field = useRef<TextInput>(null);
  const { problem, spent } = form;
  const resendWait = form.resending ? 0 : form.resendWait;
  const resendLabel = spent ? text.sendNew : text.resend;

  return (
    <>
      <FormCard>
        <CodeBoxes
          ref={field}
          entry={form.entry}
          onChangeText={form.change}
          invalid={form.wrong}
        />
        {!online && <OfflineBanner />}
        {online && problem && (
          <Banner
            announce
            icon={problem.unknown ? "help-circle" : "alert-circle"}
            tone={problem.unknown ? "waiting" : "accent"}
            title={problem.title}
            message={problem.hint}
            action={
              problem.retry && {
                label: text.verifyAgain,
                onPress: problem.retry,
              }
            }
          />
        )}
        {online && !problem && form.resent && (
          <Banner announce icon="send" tone="done" title={text.resent} />
        )}
        {!spent && (
          <Button
            variant="quiet"
            icon="clipboard"
            label={form.verifying ? text.verifying : text.paste}
            busy={form.verifying}
            onPress={form.paste}
          />
        )}
        <Button
          variant={spent ? "primary" : "secondary"}
          label={
            resendWait > 0
              ? text.resendIn({ seconds: resendWait })
              : resendLabel
          }
          disabled={resendWait > 0 || !online || form.verifying}
          busy={form.resending}
          onPress={() => {
            form.resend();
            field.current?.focus();
          }}
        />
      </FormCard>
      <Hint className="px-4 text-center">{text.codeHint}</Hint>
    </>
  );
}
