import { type ComponentProps, type ReactElement, useState } from "react";
import { useWords } from "@/hooks/useWords";
import { Banner } from "./Banner";

const OPENING = /^(?:.{0,240}(?:\s|$)|.{240})/su;

/** A reviewer's words. They may be pages long, and must not push the rest out of sight. */
export function LongNote({
  message,
  ...look
}: Omit<ComponentProps<typeof Banner>, "action">): ReactElement {
  const text = useWords().correction;
  const [whole, setWhole] = useState(false);
  const opening = message?.match(OPENING)?.[0];
  if (opening === message) return <Banner {...look} message={message} />;
  return (
    <Banner
      {...look}
      message={whole ? message : `${opening?.trimEnd()}…`}
      action={{
        label: whole ? text.readLess : text.readAll,
        onPress: () => setWhole(!whole),
      }}
    />
  );
}
