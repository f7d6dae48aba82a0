import { type ReactElement, useState } from "react";
import { useStore } from "zustand";
import type { AskedCode } from "@/api/endpoints/auth";
import mark from "@/assets/mark.svg";
import { LanguageSwitch } from "@/components/common/LanguageSwitch";
import { Notice } from "@/components/common/Notice";
import { CodeForm } from "@/components/sign-in/CodeForm";
import { EmailForm } from "@/components/sign-in/EmailForm";
import { useWords } from "@/hooks/useWords";
import { session } from "@/lib/session";
import { newKey } from "@/utils/newKey";

export function SignInScreen(): ReactElement {
  const { desk, signIn } = useWords();
  const { ended } = useStore(session);
  const [typed, setTyped] = useState("");
  const [asked, setAsked] = useState<AskedCode>();
  // Here, so that a code whose answer was lost still works after Change e-mail.
  const [attempt] = useState(newKey);
  return (
    <main className="isolate flex flex-1 p-6">
      <div className="fixed -right-32 -top-40 -z-10 size-[32rem] rounded-full bg-accent/5" />
      <div className="fixed -bottom-32 -left-24 -z-10 size-96 rounded-full bg-accent/5" />
      <div className="m-auto flex w-full max-w-md flex-col items-center gap-3">
        <img src={mark} alt="" className="card size-20 rounded-3xl p-2.5" />
        <h1 className="text-center text-3xl font-bold">{desk.title}</h1>
        <p className="text-center text-base text-muted">{desk.tagline}</p>
        <div className="card mt-3 flex w-full flex-col gap-3 rounded-3xl p-6">
          {ended && (
            <Notice tone="waiting" title={signIn.expired}>
              {desk.textIsKept}
            </Notice>
          )}
          {asked ? (
            <CodeForm
              asked={asked}
              attempt={attempt}
              onBack={() => setAsked(undefined)}
            />
          ) : (
            <EmailForm typed={typed} onType={setTyped} onDone={setAsked} />
          )}
        </div>
        <LanguageSwitch />
      </div>
    </main>
  );
}
