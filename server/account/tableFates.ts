// What a restore and a deletion do with each table. Both act on this list, and a test fails for
// a table that is not on it.

export type OnRestore =
  /** The backup's rows replace the present ones. */
  | "rolled back"
  /** The present rows stay beside the backup's, as long as their check is there. */
  | "merged"
  /** It stays as it is. Where the database was lost, it gets the backup's rows. */
  | "kept"
  /** It stays as it is. Where the database was lost, it stays empty. */
  | "never restored";

export type OnDeletion =
  /** A check's rows, found by `check_id`, go with it, also under legal retention. */
  | "erased"
  /** Its rows go with those that they refer to, and so on up to an erased table or an account. */
  | "follows"
  /** `eraseChecks` or `deleteAccount` names it, and says what stays. */
  | "by name"
  /** A check's rows stay with its record under legal retention, and go with that record. */
  | "legal record"
  /** It holds nothing that a deletion must remove. */
  | "untouched";

export const TABLE_FATES: Record<string, [OnRestore, OnDeletion]> = {
  installation: ["rolled back", "untouched"],
  object_removals: ["merged", "untouched"],
  deletions: ["merged", "untouched"],

  users: ["kept", "by name"],
  sessions: ["kept", "by name"],
  tokens: ["kept", "untouched"],
  sign_in_states: ["kept", "by name"],
  network_allowances: ["kept", "untouched"],
  devices: ["kept", "follows"],
  staff: ["never restored", "untouched"],

  checks: ["rolled back", "by name"],
  status_changes: ["rolled back", "legal record"],
  history: ["merged", "erased"],
  assignments: ["rolled back", "erased"],
  drafts: ["rolled back", "erased"],
  store_notes: ["merged", "erased"],
  document_requests: ["rolled back", "erased"],
  notification_events: ["rolled back", "erased"],

  documents: ["rolled back", "erased"],
  extracts: ["rolled back", "follows"],

  reports: ["rolled back", "by name"],
  findings: ["rolled back", "by name"],
  ticks: ["rolled back", "follows"],
};

export function tablesThatAre(fate: OnRestore | OnDeletion): string[] {
  return Object.entries(TABLE_FATES)
    .filter(([, fates]) => fates.includes(fate))
    .map(([name]) => name);
}
