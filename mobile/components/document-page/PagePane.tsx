import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";
import { hasCode } from "@/api/errors";
import { Divider } from "@/components/common/Card";
import { IconButton } from "@/components/common/IconButton";
import { Text } from "@/components/common/Text";
import { usePageView } from "@/hooks/usePageView";
import { useWords } from "@/hooks/useWords";
import type { PagesProps } from "./DocumentPages";
import { PageCanvas } from "./PageCanvas";
import { PageActions, PageControls, QuotePlaces } from "./PageControls";

/** The page viewer beside a finding. */
export function PagePane({
  checkId,
  finding,
  evidence,
}: PagesProps): ReactElement {
  const words = useWords();
  const { navigate } = useNavigation();
  const view = usePageView(checkId, finding, evidence);
  if (hasCode(view.error, "removed")) return <PageCanvas view={view} />;
  return (
    <>
      <View className="flex-row items-center py-1 pr-2 pl-4">
        <Text variant="smallStrong" numberOfLines={1} className="flex-1">
          {finding.documentName}
        </Text>
        <PageActions view={view} variant="bare" />
        <IconButton
          icon="maximize-2"
          variant="bare"
          label={words.finding.fillWindow}
          onPress={() =>
            navigate("DocumentPage", {
              checkId,
              finding: String(finding.number),
            })
          }
        />
      </View>
      <Divider />
      <View className="flex-1 bg-hairline">
        <PageCanvas view={view} />
      </View>
      <Divider />
      <QuotePlaces view={view} />
      <View className="px-3 py-2">
        <PageControls view={view} />
      </View>
    </>
  );
}
