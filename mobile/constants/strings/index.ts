import { checks } from "./checks";
import { common } from "./common";
import { deletion } from "./deletion";
import { errors } from "./errors";
import { legal } from "./legal";
import { report } from "./report";
import { settings } from "./settings";
import { signIn } from "./signIn";

/** Every word of the interface. A translation is another object of this shape. */
export const strings = {
  checks,
  common,
  deletion,
  errors,
  legal,
  report,
  settings,
  signIn,
};
