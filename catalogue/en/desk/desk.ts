import { STAFF_CODE_LENGTH } from "@bidcheck/contract/desk/staff";

export const desk = {
  title: "Reviewer's desk",
  tagline: "Read a bid, select its words and publish the findings.",
  codeSentTo: "Enter the code sent to {email}.",
  codeLabel: `${STAFF_CODE_LENGTH}-digit code`,
  enter: "Sign in",
  signOut: "Sign out",
  textIsKept:
    "Sign in again without closing this tab, and what you typed will be saved.",
  refusals: {
    not_staff:
      "This address has no access to the desk. Ask an admin to add it.",
    not_allowed: "Only an admin may do this.",
    not_found: "This does not exist, or has been deleted.",
    removed: "This file has been removed.",
    order_exists:
      "An order with this reference exists already, or has been deleted.",
    invalid_transition: "The check's status does not allow this.",
    stale_revision: "Someone has changed this meanwhile. Look at it again.",
    body_too_large: "This is too large to be saved.",
  },
} as const;
