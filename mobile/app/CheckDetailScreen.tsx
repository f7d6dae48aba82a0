import type { ReactElement } from "react";
import { CheckCard } from "@/components/checks/CheckCard";
import { Button } from "@/components/common/Button";
import { QueryState } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import type { ScreenProps } from "@/constants/routes";
import { strings } from "@/constants/strings";
import { useCheckDetail } from "@/hooks/queries/useChecks";

export function CheckDetailScreen({
  navigation,
  route,
}: ScreenProps<"CheckDetail">): ReactElement {
  const { checkId } = route.params;
  const query = useCheckDetail(checkId);
  const check = query.data;
  return (
    <Screen
      title={strings.checks.detailTitle}
      subtitle={check?.orderRef}
      onRefresh={query.refetch}
    >
      <QueryState query={query} cards={2} />
      {check && <CheckCard check={check} />}
      {check?.report && (
        <Button
          label={strings.checks.openReport}
          onPress={() => navigation.navigate("Report", { checkId })}
        />
      )}
    </Screen>
  );
}
