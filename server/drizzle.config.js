export default {
  dialect: "postgresql",
  schema: "./server/*/tables.ts",
  out: "./server/migrations",
  casing: "snake_case",
};
