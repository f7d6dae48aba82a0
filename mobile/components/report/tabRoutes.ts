import type { Category } from "@bidcheck/contract";

/** On a wide screen, a tab names the finding that is open beside its list. */
export type TabRoutes = Record<Category, { finding?: string } | undefined>;
