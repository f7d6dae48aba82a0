export { desk } from "./desk";
