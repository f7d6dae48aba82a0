export { desk } from "./desk";
export { office } from "./office";
export { publishing } from "./publishing";
export { reading } from "./reading";
export { saving } from "./saving";
export { verdicts } from "./verdicts";
export { writing } from "./writing";
