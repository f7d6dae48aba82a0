import type { Check, CheckStatus, Country } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { Chip } from "@/components/common/Chip";
import type { IconName } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import type { Tone } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";

// Drawn, because Windows has no flag emoji.
const FLAGS: Record<Country, { direction: string; stripes: string[] }> = {
  RO: { direction: "flex-row", stripes: ["#002b7f", "#fcd116", "#ce1126"] },
  RS: { direction: "flex-col", stripes: ["#c6363c", "#0c4076", "#ffffff"] },
};

function Flag({ country }: { country: Country }): ReactElement {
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

export const STATUS_LOOKS: Record<CheckStatus, { tone: Tone; icon: IconName }> =
  {
    waiting_for_documents: { tone: "waiting", icon: "upload" },
    being_checked: { tone: "progress", icon: "search" },
    report_ready: { tone: "done", icon: "check" },
    refunded: { tone: "neutral", icon: "rotate-ccw" },
  };

export function CheckBadges({ check }: { check: Check }): ReactElement {
  const label = useWords().checks.status[check.status];
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Chip label={label} {...STATUS_LOOKS[check.status]} />
      <Flag country={check.country} />
    </View>
  );
}
