/// <reference types="expo/types" />

/** On the web, an imported font is its address. */
declare module "*.woff2" {
  const url: string;
  export default url;
}
