import type { Signature } from "@bidcheck/contract";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "@/components/common/Icon";
import { Text } from "@/components/common/Text";
import { TONES } from "@/constants/theme";
import { useWords } from "@/hooks/useWords";

// Never green, since nobody has checked the certificate.
const LOOKS = {
  intact: { icon: "pen-tool", tone: "neutral", variant: "caption" },
  changed: { icon: "alert-triangle", tone: "accent", variant: "captionStrong" },
  unknown: { icon: "help-circle", tone: "waiting", variant: "caption" },
} as const;

function stateOf({ intact }: Signature): keyof typeof LOOKS {
  if (intact === null) return "unknown";
  return intact ? "intact" : "changed";
}

/** Whom each of an envelope's certificates names, and whether the document has changed since. */
export function Signatures({
  signatures,
}: {
  signatures: Signature[];
}): ReactNode {
  const text = useWords().checks;
  return [...signatures.entries()].map(([at, signature]) => {
    const { name } = signature;
    const state = stateOf(signature);
    const { icon, ...look } = LOOKS[state];
    return (
      <View key={at} className="flex-row gap-1.5 pt-1">
        <View className="pt-0.5">
          <Icon name={icon} size={12} color={TONES[look.tone].color} />
        </View>
        <View className="flex-1">
          <Text variant="caption">
            {name ? text.signedBy({ name }) : text.signerUnknown}
          </Text>
          <Text {...look}>{text.sinceSigning[state]}</Text>
        </View>
      </View>
    );
  });
}
