export const team = {
  title: "Staff",
  members: "Who has access",
  newMember: "A new colleague",
  fields: {
    name: "Name",
    email: "E-mail",
    role: "Role",
  },
  roles: {
    reviewer: "Reviewer",
    admin: "Admin",
  },
  rolesHint:
    "Both roles open every bid, and bidders see the name of whoever published their report. An admin also manages staff, changes addresses, refunds and erases.",
  add: "Give access",
  roleOf: "Role: {name}",
  removeNamed: "End access: {name}",
  remove: "End access",
  removeHint: "They are signed out at once. Their name stays in the history.",
} as const;
