export const support = {
  title: "Support",
  noCode: "No code after a few minutes?",
  missingOrder: "Ordered a check and don't see it?",
  providedBy: "Bid Checker is provided by {name}.",
  writeTo: "Write to {address}",
  legalHeading: "Who provides this service",
  addressCopied: "No mail app was found, so the address was copied.",
} as const;
