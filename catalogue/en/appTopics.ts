export { terms } from "./terms";
