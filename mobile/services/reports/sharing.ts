import type { Finding } from "@bidcheck/contract";
import { setStringAsync } from "expo-clipboard";
import { Platform, Share } from "react-native";
import { strings } from "@/constants/strings";
import { showToast } from "@/services/toast";

/** Most desktop browsers have no share sheet. */
export const CAN_SHARE = Platform.OS !== "web" || "share" in navigator;

function asText(finding: Finding, tender: string | undefined): string {
  const { report, finding: text } = strings;
  const { category, title, documentName, page, quote } = finding;
  return [
    tender,
    `${report.categories[category].one}: ${title}\n${documentName} · ${report.page(page)}`,
    quote && `“${quote}”`,
    `${text.recommendation}: ${finding.recommendation}`,
  ]
    .filter(Boolean)
    .join("\n\n");
}

export async function copyFinding(
  finding: Finding,
  tender?: string,
): Promise<void> {
  const copied = await setStringAsync(asText(finding, tender)).catch(
    () => false,
  );
  showToast(copied ? strings.finding.copied : strings.finding.notCopied);
}

export async function shareFinding(
  finding: Finding,
  tender?: string,
): Promise<void> {
  await Share.share({ message: asText(finding, tender) }).catch(
    (error: Error) => {
      // A browser reports a closed sheet as an error.
      if (error.name !== "AbortError") showToast(strings.finding.notShared);
    },
  );
}
