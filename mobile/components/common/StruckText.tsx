import { struckRuns } from "@bidcheck/contract";
import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";

const STRUCK = { textDecorationLine: "line-through" } as const;

/** A document's words inside a `Text`, struck out where the document strikes them out. */
export function StruckText({ text }: { text: string }): ReactNode {
  return [...struckRuns(text).entries()].map(([at, run]) =>
    run.struck ? (
      <NativeText key={at} testID="struck" style={STRUCK}>
        {run.text}
      </NativeText>
    ) : (
      run.text
    ),
  );
}
