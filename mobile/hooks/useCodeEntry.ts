import { CODE_LENGTH } from "@bidcheck/contract";
import { useMutation } from "@tanstack/react-query";
import { getStringAsync } from "expo-clipboard";
import { useEffect, useRef, useState } from "react";
import {
  describeError,
  hasCode,
  isTransient,
  leavesUnknown,
} from "@/api/errors";
import { useWords } from "@/hooks/useWords";
import { sendCode, verifyCode } from "@/services/session";
import { hasLapsed, resendWaitSeconds } from "@/services/session/codeTiming";
import type { PendingCode } from "@/services/session/stored";
import { onReconnect } from "@/services/signals";
import { findCode, nextEntry } from "@/utils/codeText";
import { haptics } from "@/utils/haptics";
import { useNow } from "./useNow";

export interface CodeEntry {
  entry: string;
  verifying: boolean;
  resending: boolean;
  /** A new code has just been sent. */
  resent: boolean;
  /** This code cannot work any more, whatever is typed. */
  spent: boolean;
  wrong: boolean;
  problem?: {
    title: string;
    hint?: string;
    /** Nothing has failed: the app does not know what happened. */
    unknown?: boolean;
    retry?: () => void;
  };
  resendWait: number;
  change(text: string): void;
  paste(): void;
  resend(): void;
}

export function useCodeEntry(email: string, code: PendingCode): CodeEntry {
  const words = useWords();
  const now = useNow(250, Date.now);
  const [entry, setEntry] = useState("");
  const [pasteFailed, setPasteFailed] = useState(false);
  // Autofill can send every change before one render, so handlers read these and not the state.
  const latest = useRef("");
  const inFlight = useRef(false);

  const put = (digits: string): void => {
    latest.current = digits;
    setEntry(digits);
  };

  const verifying = useMutation({
    mutationFn: (digits: string) => verifyCode(email, digits),
    onSuccess: haptics.success,
    onError(error) {
      inFlight.current = false;
      haptics.failure();
      // A code that was never judged stays, to be sent again.
      if (!isTransient(error)) put("");
    },
  });
  const resending = useMutation({
    mutationFn: () => sendCode(email),
    onSuccess() {
      // The mail can arrive before the answer does, so a whole code may be waiting for its verdict.
      if (latest.current.length < CODE_LENGTH) verifying.reset();
    },
    onError: haptics.failure,
  });

  const submit = (): void => {
    if (inFlight.current || latest.current.length < CODE_LENGTH) return;
    inFlight.current = true;
    verifying.mutate(latest.current);
  };
  useEffect(() => onReconnect(submit));

  const enter = (digits: string): void => {
    if (inFlight.current || digits === latest.current) return;
    haptics.press();
    put(digits);
    setPasteFailed(false);
    if (!resending.isPending) resending.reset();
    submit();
  };

  const text = words.signIn;
  const { error } = verifying;
  const wrong = hasCode(error, "code_incorrect");
  const lapsed = hasLapsed(code, now) && !verifying.isPending;
  // A wrong try shows that a code is alive, which a colleague may have asked for.
  const spent = lapsed ? "code_expired" : wrong ? undefined : code.spent;
  const problem = (): CodeEntry["problem"] => {
    if (pasteFailed) return { title: text.nothingToPaste };
    if (resending.error)
      return { title: describeError(words, resending.error) };
    if (spent) return { title: words.errors.codes[spent] };
    if (!error) {
      return code.unconfirmed && !resending.isPending
        ? { title: text.sendUnknown, hint: text.sendUnknownHint, unknown: true }
        : undefined;
    }
    const retry = entry.length === CODE_LENGTH ? submit : undefined;
    if (leavesUnknown(error)) {
      const hint = describeError(words, error);
      return { title: text.verifyUnknown, hint, unknown: true, retry };
    }
    const hint = wrong && code.resent ? text.useNewest : undefined;
    return { title: describeError(words, error), hint, retry };
  };

  return {
    entry,
    verifying: verifying.isPending || verifying.isSuccess,
    resending: resending.isPending,
    resent: resending.isSuccess,
    spent: spent !== undefined,
    wrong: wrong && entry === "",
    problem: problem(),
    resendWait: resendWaitSeconds(code, now),
    change: (text) => enter(nextEntry(latest.current, text)),
    async paste() {
      const found = findCode(await getStringAsync().catch(() => ""));
      if (found) enter(found);
      else setPasteFailed(true);
    },
    resend() {
      put("");
      setPasteFailed(false);
      verifying.reset();
      resending.mutate();
    },
  };
}
