import Constants from "expo-constants";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import type { IconName } from "@/components/common/Icon";
import { Group, Row } from "@/components/common/Row";
import { Screen } from "@/components/common/Screen";
import { Caption, Text } from "@/components/common/Text";
import { LanguageSwitch } from "@/components/language/LanguageSwitch";
import { NotificationsRow } from "@/components/notifications/NotificationsRow";
import { ExportRow } from "@/components/settings/ExportRow";
import { SignOutSheet } from "@/components/settings/SignOutSheet";
import { SupportGroup } from "@/components/support/SupportGroup";
import type { LegalTopic, ScreenProps } from "@/constants/routes";
import { useService } from "@/hooks/queries/useAccount";
import { useSession } from "@/hooks/useSession";
import { useWords } from "@/hooks/useWords";

const LEGAL_ROWS: [LegalTopic, IconName][] = [
  ["terms", "file-text"],
  ["privacy", "shield"],
  ["disclaimer", "info"],
];

export function SettingsScreen({
  navigation,
}: ScreenProps<"Settings">): ReactElement {
  const { settings: text, devices, support, legal, terms } = useWords();
  const { email } = useSession();
  const countries: Partial<Record<string, string>> = text.euCountries;
  // A place is named only when the server states one.
  const country = countries[useService().data?.storageCountry ?? ""];
  const [signingOut, setSigningOut] = useState(false);

  return (
    <Screen title={text.title}>
      <Group title={text.account}>
        <Row icon="mail" label={text.signedInAs} hint={email} />
        <LanguageSwitch as="row" />
        <NotificationsRow />
        <Row
          icon="smartphone"
          label={devices.title}
          hint={devices.rowHint}
          onPress={() => navigation.navigate("Devices")}
        />
        <Row
          icon="log-out"
          label={text.signOut}
          onPress={() => setSigningOut(true)}
        />
      </Group>

      <Group title={text.yourData}>
        <Row
          icon="lock"
          label={text.retention}
          hint={
            country ? text.retentionHintIn({ country }) : text.retentionHint
          }
        />
        <ExportRow />
        <Row
          icon="file-minus"
          label={text.deleteCheck}
          hint={text.deleteCheckHint}
          onPress={() => navigation.navigate("ChooseCheck")}
        />
        <Row
          icon="trash-2"
          tone="accent"
          label={text.deleteData}
          hint={text.deleteDataHint}
          onPress={() => navigation.navigate("DeleteData")}
        />
      </Group>

      <SupportGroup title={support.title} />

      <Group title={text.about}>
        {LEGAL_ROWS.map(([topic, icon]) => (
          <Row
            key={topic}
            icon={icon}
            label={legal[topic].title}
            onPress={() => navigation.navigate("Legal", { topic })}
          />
        ))}
      </Group>

      <View className="gap-1 px-4">
        <Caption className="text-center">{terms.disclaimer}</Caption>
        <Text variant="captionStrong" tone="muted" className="text-center">
          {text.version({ version: Constants.expoConfig?.version ?? "" })}
        </Text>
      </View>
      <SignOutSheet visible={signingOut} onClose={() => setSigningOut(false)} />
    </Screen>
  );
}
