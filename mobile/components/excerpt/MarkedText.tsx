import { type ExcerptSpan, struckRuns } from "@bidcheck/contract";
import type { ComponentProps, ReactElement } from "react";
import { Text as NativeText, Platform } from "react-native";
import { StruckText } from "@/components/common/StruckText";
import { Text } from "@/components/common/Text";
import { MARKER_INK } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";

export const plainText = (spans: ExcerptSpan[]): string =>
  spans.map(({ text }) => text).join("");

export const isMarked = (spans: ExcerptSpan[]): boolean =>
  spans.some(({ marked }) => marked);

interface Props extends ComponentProps<typeof Text> {
  spans: ExcerptSpan[];
  /** For VoiceOver, which sees neither the grid nor the highlight. */
  spoken?: string;
}

export function MarkedText({
  spans,
  spoken = plainText(spans),
  ...look
}: Props): ReactElement {
  const words = useWords();
  const said = struckRuns(spoken)
    .map(({ text, struck }) =>
      struck ? words.excerpt.spokenStruck({ text }) : text,
    )
    .join("");
  const label = isMarked(spans)
    ? words.excerpt.spokenQuote({ text: said })
    : said;
  return (
    <Text
      variant="small"
      selectable
      aria-label={Platform.OS === "web" ? undefined : label}
      {...look}
    >
      {[...spans.entries()].map(([at, { text, marked }]) => {
        // A tab is drawn with no width or a great one, by platform.
        const shown = (
          <StruckText key={at} text={text.replace(/\t/g, "\u2002")} />
        );
        return marked ? (
          <NativeText
            key={at}
            testID="highlight"
            style={{ backgroundColor: MARKER_INK.read }}
          >
            {shown}
          </NativeText>
        ) : (
          shown
        );
      })}
    </Text>
  );
}
