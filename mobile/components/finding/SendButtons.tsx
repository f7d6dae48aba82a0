import type { Finding } from "@bidcheck/contract";
import type { ReactElement } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/common/IconButton";
import { useWords } from "@/hooks/useWords";
import {
  CAN_SHARE,
  copyFindings,
  shareFindings,
} from "@/services/reports/sharing";

interface Props {
  checkId: string;
  findings: Finding[];
  /** Names the findings, where there are several pairs of buttons. */
  scope?: string;
  onSent?: () => void;
}

/** Copy and Share, as text. */
export function SendButtons({
  checkId,
  findings,
  scope,
  onSent,
}: Props): ReactElement {
  const words = useWords();
  const { finding: text, report } = words;
  const disabled = findings.length === 0;
  return (
    <View className="flex-row gap-2">
      <IconButton
        icon="copy"
        label={scope ? report.copyScope({ scope }) : text.copy}
        disabled={disabled}
        onPress={() => copyFindings(words, checkId, findings).then(onSent)}
      />
      {CAN_SHARE && (
        <IconButton
          icon="share"
          label={scope ? report.shareScope({ scope }) : text.share}
          disabled={disabled}
          onPress={() => shareFindings(words, checkId, findings).then(onSent)}
        />
      )}
    </View>
  );
}
