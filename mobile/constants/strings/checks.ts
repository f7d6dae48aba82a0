import { counted } from "@/utils/counted";

export const checks = {
  title: "Your checks",
  settings: "Settings",
  emptyTitle: "No checks for this e-mail yet.",
  emptyHint: "Checks you order on the web appear here.",
  status: {
    waiting_for_documents: "Waiting for documents",
    being_checked: "Being checked",
    report_ready: "Report ready",
    refunded: "Refunded",
  },
  openRisks: (count: number): string => counted(count, "open rejection risk"),
  detailTitle: "Check",
  openReport: "Open report",
};
