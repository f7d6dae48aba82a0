import { memo, type ReactElement, type ReactNode } from "react";
import { Text as NativeText, View } from "react-native";
import { StruckText } from "@/components/common/StruckText";
import { Hint, Text } from "@/components/common/Text";
import { changedWords } from "@/utils/changedWords";

interface Props {
  before: string;
  after: string;
  show: "before" | "after";
}

/** One of two wordings inside a `Text`, with the words marked that the other lacks. */
export const Wording = memo(function Wording({
  before,
  after,
  show,
}: Props): ReactNode {
  if (before === after) return <StruckText text={after} />;
  return [...changedWords(before, after)[show].entries()].map(
    ([at, { text, changed }]) =>
      changed ? (
        <NativeText
          key={at}
          testID={`changed-${show}`}
          className="bg-progress/15 font-strong text-ink"
        >
          <StruckText text={text} />
        </NativeText>
      ) : (
        <StruckText key={at} text={text} />
      ),
  );
});

interface EarlierProps {
  title: string;
  /** The file and place that it cited. */
  source?: string;
  before: string | null;
  after?: string | null;
}

/** What a part of a finding said before its last change. */
export function EarlierWording({
  title,
  source,
  before,
  after,
}: EarlierProps): ReactElement {
  return (
    <View className="gap-1 rounded-xl border border-outline/60 border-dashed px-3 py-2.5">
      <Text variant="overline" tone="muted">
        {title}
      </Text>
      {source && (
        <Text variant="captionStrong" tone="muted">
          {source}
        </Text>
      )}
      {before && (
        <Hint selectable>
          <Wording before={before} after={after ?? before} show="before" />
        </Hint>
      )}
    </View>
  );
}
