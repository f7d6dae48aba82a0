import { readableEmail } from "@bidcheck/contract";
import { setStringAsync } from "expo-clipboard";
import { Linking } from "react-native";
import { showToast } from "@/services/toast";
import { useService } from "./queries/useAccount";

export interface Provider {
  name?: string;
  support?: {
    address: string;
    write(): void;
    writeAbout(subject: string): void;
  };
}

async function writeTo(address: string, subject?: string): Promise<void> {
  const encoded = address.split("@").map(encodeURIComponent).join("@");
  const query = subject ? `?subject=${encodeURIComponent(subject)}` : "";
  try {
    await Linking.openURL(`mailto:${encoded}${query}`);
  } catch {
    await setStringAsync(address);
    showToast((words) => words.support.addressCopied);
  }
}

/** Who runs the service. Undefined until that is known, and where the server names nobody. */
export function useProvider(): Provider | undefined {
  const { providerName, supportEmail } = useService().data ?? {};
  if (!providerName && !supportEmail) return undefined;
  return {
    name: providerName ?? undefined,
    support: supportEmail
      ? {
          address: readableEmail(supportEmail),
          write: () => void writeTo(supportEmail),
          writeAbout: (subject) => void writeTo(supportEmail, subject),
        }
      : undefined,
  };
}
