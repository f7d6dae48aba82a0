import type { ReactElement } from "react";
import { isTransient } from "@/api/errors";
import { useWords } from "@/hooks/useWords";
import { ErrorNotice, Notice } from "./Notice";

/** A change whose answer was lost is neither done nor refused. */
export function ChangeNotice({ error }: { error: unknown }): ReactElement {
  const { order } = useWords();
  return error && isTransient(error) ? (
    <Notice tone="waiting" title={order.unconfirmed} />
  ) : (
    <ErrorNotice error={error} />
  );
}
