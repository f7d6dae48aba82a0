import type { Check, ReceivedPush } from "@bidcheck/contract";
import { checkKeys } from "@/constants/queryKeys/checkKeys";
import { navigationRef } from "@/lib/navigation";
import { reloadCheck } from "@/services/checks/updates";
import { queryClient } from "@/services/queryClient";

const isRefunded = (checks: Check[] | undefined, checkId: string): boolean =>
  Boolean(
    checks?.some(({ id, status }) => id === checkId && status === "refunded"),
  );

/** The list keeps its place, and Back leads to it. */
function show(checkId: string, screens: ("CheckDetail" | "Report")[]): void {
  const list = navigationRef.getRootState()?.routes[0];
  navigationRef.resetRoot({
    routes: [
      { name: "Checks", key: list?.key },
      ...screens.map((name) => ({ name, params: { checkId } })),
    ],
  });
}

/** Opens what a tapped notification is about, at once, and corrects that if the news is out of date. */
export async function openTarget({
  checkId,
  type,
}: ReceivedPush): Promise<void> {
  // The tap that launched the app is heard before the navigator has mounted.
  if (!navigationRef.isReady()) {
    await new Promise((ready) => navigationRef.addListener("ready", ready));
  }
  const refunded = (): boolean =>
    isRefunded(queryClient.getQueryData(checkKeys.list), checkId);
  const aboutReport = type === "report_ready" || type === "report_corrected";
  const toReport = aboutReport && !refunded();
  show(checkId, toReport ? ["CheckDetail", "Report"] : ["CheckDetail"]);
  await reloadCheck(checkId);
  if (!toReport || !refunded()) return;

  const stillThere = navigationRef
    .getRootState()
    ?.routes.some(
      ({ name, params }) =>
        name === "Report" && (params as ReceivedPush).checkId === checkId,
    );
  if (stillThere) show(checkId, ["CheckDetail"]);
}
