import { checks } from "./checks";
import { common } from "./common";
import { errors } from "./errors";
import { signIn } from "./signIn";

/** Every word of the interface. A translation is another object of this shape. */
export const strings = {
  checks,
  common,
  errors,
  signIn,
};
