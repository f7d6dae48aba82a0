import workerpool from "workerpool";

workerpool.worker({
  run: async (module: string, name: string, args: unknown[]) =>
    (await import(module))[name](...args),
});
