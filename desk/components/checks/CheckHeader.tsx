import type { ProviderCheck } from "@bidcheck/contract/desk/checks";
import type { ReactElement, ReactNode } from "react";
import { Header } from "@/components/common/Header";
import { useWords } from "@/hooks/useWords";
import { Deadline, StatusChip } from "./CheckFacts";

export function CheckHeader({
  check,
  children,
}: {
  check?: ProviderCheck;
  children: ReactNode;
}): ReactElement {
  const { desk, checks } = useWords();
  if (!check) return <Header title={desk.title} back={{ to: "/" }} />;
  return (
    <Header
      title={check.tenderTitle}
      back={{ to: "/" }}
      subtitle={
        <>
          <Deadline check={check} />
          <span className="truncate">
            {checks.order(check)} · {check.authority}
          </span>
        </>
      }
    >
      <StatusChip check={check} />
      {children}
    </Header>
  );
}
