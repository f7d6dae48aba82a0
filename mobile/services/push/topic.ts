import type { PushPayload } from "@bidcheck/contract";

/** Later news of a topic replaces earlier news. A check's status is one topic, and hides nothing about its deadline. */
export function topicOf({ checkId, type }: PushPayload): string {
  const aboutDeadline = type === "deadline_changed" || type === "deadline_near";
  return `${checkId}:${aboutDeadline ? type : "status"}`;
}
