import { useParams } from "@tanstack/react-router";
import type { ReactElement } from "react";
import { CheckHeader } from "@/components/checks/CheckHeader";
import { useCheck } from "@/hooks/queries/useChecks";

export function ReviewScreen(): ReactElement {
  const { checkId } = useParams({ from: "/checks/$checkId" });
  return <CheckHeader check={useCheck(checkId).data} />;
}
