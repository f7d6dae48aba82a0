import type { Country } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Text } from "@/components/common/Text";
import { useWords } from "@/hooks/useWords";

// Drawn, because Windows has no flag emoji.
const FLAGS: Record<Country, { direction: string; stripes: string[] }> = {
  RO: { direction: "flex-row", stripes: ["#002b7f", "#fcd116", "#ce1126"] },
  RS: { direction: "flex-col", stripes: ["#c6363c", "#0c4076", "#ffffff"] },
};

export function Flag({ country }: { country: Country }): ReactElement {
  const words = useWords();
  const { direction, stripes } = FLAGS[country];
  return (
    <View
      accessible
      role="img"
      aria-label={words.terms.countries[country]}
      className="flex-row items-center gap-1.5"
    >
      <View
        className={`h-4 w-6 overflow-hidden rounded-sm border border-ink/10 ${direction}`}
      >
        {stripes.map((color) => (
          <View key={color} style={{ flex: 1, backgroundColor: color }} />
        ))}
      </View>
      <Text variant="captionStrong" tone="muted">
        {country}
      </Text>
    </View>
  );
}
