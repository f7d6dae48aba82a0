import {
  createRootRoute,
  createRoute,
  createRouter,
  Navigate,
} from "@tanstack/react-router";
import { QueueScreen } from "./QueueScreen";
import { ReviewScreen } from "./ReviewScreen";

const root = createRootRoute({
  notFoundComponent: () => <Navigate to="/" replace />,
});
const getParentRoute = (): typeof root => root;

export const router = createRouter({
  basepath: import.meta.env.BASE_URL,
  routeTree: root.addChildren([
    createRoute({ getParentRoute, path: "/", component: QueueScreen }),
    createRoute({
      getParentRoute,
      path: "/checks/$checkId",
      component: ReviewScreen,
    }),
  ]),
});

declare module "@tanstack/react-router" {
  interface Register {
    router: typeof router;
  }
}
