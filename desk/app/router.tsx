import {
  createRootRoute,
  createRoute,
  createRouter,
  Navigate,
} from "@tanstack/react-router";
import { Crashed } from "@/components/common/Crashed";
import { EditOrderScreen, NewOrderScreen } from "./OrderFormScreen";
import { OrderScreen } from "./OrderScreen";
import { QueueScreen } from "./QueueScreen";
import { ReviewScreen } from "./ReviewScreen";
import { StaffScreen } from "./StaffScreen";

const root = createRootRoute({
  notFoundComponent: () => <Navigate to="/" replace />,
});
const getParentRoute = (): typeof root => root;

export const router = createRouter({
  basepath: import.meta.env.BASE_URL,
  defaultErrorComponent: Crashed,
  routeTree: root.addChildren([
    createRoute({ getParentRoute, path: "/", component: QueueScreen }),
    createRoute({
      getParentRoute,
      path: "/checks/$checkId",
      component: ReviewScreen,
    }),
    createRoute({
      getParentRoute,
      path: "/checks/$checkId/order",
      component: OrderScreen,
    }),
    createRoute({
      getParentRoute,
      path: "/checks/$checkId/edit",
      component: EditOrderScreen,
    }),
    createRoute({ getParentRoute, path: "/new", component: NewOrderScreen }),
    createRoute({ getParentRoute, path: "/staff", component: StaffScreen }),
  ]),
});

declare module "@tanstack/react-router" {
  interface Register {
    router: typeof router;
  }
}
