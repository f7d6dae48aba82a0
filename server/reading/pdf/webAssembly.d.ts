// TypeScript has these only among a browser's types.
declare namespace WebAssembly {
  function compile(bytes: Uint8Array): Promise<Module>;
  const Instance: new (
    code: Module,
    imports: Imports,
  ) => Instance & { exports: Exports };
}
