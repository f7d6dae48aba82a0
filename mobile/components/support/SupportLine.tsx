import type { ReactElement } from "react";
import { View } from "react-native";
import { Button } from "@/components/common/Button";
import { Caption, Text } from "@/components/common/Text";
import { useProvider } from "@/hooks/useProvider";
import { useWords } from "@/hooks/useWords";

/** Someone to turn to, under the `question` that would bring the bidder to ask. */
export function SupportLine({
  question,
}: {
  question?: string;
}): ReactElement | null {
  const words = useWords();
  const provider = useProvider();
  if (!provider) return null;
  const { name, support } = provider;
  return (
    <View className="items-center">
      {support && question && (
        <Text variant="smallStrong" className="max-w-full text-center">
          {question}
        </Text>
      )}
      {support && (
        <Button
          variant="quiet"
          label={words.support.writeTo({ address: support.address })}
          onPress={support.write}
        />
      )}
      {name && (
        <Caption className="max-w-full text-center">
          {words.support.providedBy({ name })}
        </Caption>
      )}
    </View>
  );
}
