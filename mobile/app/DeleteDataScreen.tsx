import type { ReactElement } from "react";
import { Banner } from "@/components/common/Banner";
import { QueryState, StaleNotice } from "@/components/common/QueryState";
import { Screen } from "@/components/common/Screen";
import { GroupSkeleton } from "@/components/common/Skeleton";
import { DeletionForm } from "@/components/settings/DeletionForm";
import { HoldingsSummary } from "@/components/settings/HoldingsSummary";
import { strings } from "@/constants/strings";
import { useHoldings } from "@/hooks/queries/useAccount";
import { useSession } from "@/hooks/useSession";

export function DeleteDataScreen(): ReactElement {
  const text = strings.deletion;
  const { email } = useSession();
  const holdings = useHoldings();
  return (
    <Screen
      title={text.title}
      subtitle={email}
      notice={<StaleNotice query={holdings} />}
    >
      <Banner
        icon="alert-triangle"
        tone="accent"
        title={text.warning}
        message={text.warningHint}
      />
      <QueryState query={holdings} skeleton={<GroupSkeleton rows={4} />} />
      {holdings.data && (
        <>
          <HoldingsSummary holdings={holdings.data} />
          <DeletionForm />
        </>
      )}
    </Screen>
  );
}
