export { archive } from "./archive";
export { mail } from "./mail";
export { print } from "./print";
export { staffMail } from "./staffMail";
