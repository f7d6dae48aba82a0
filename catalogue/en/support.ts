export const support = {
  title: "Support",
  noCode: "No code after a few minutes?",
  missingOrder: "Ordered a check and don't see it?",
  // No full stop, since "S.R.L." and "d.o.o." bring their own.
  providedBy: "Bid Checker is provided by {name}",
  writeTo: "Write to {address}",
  legalHeading: "Who provides this service",
  addressCopied: "No mail app was found, so the address was copied.",
} as const;
