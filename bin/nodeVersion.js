// Some dependencies require() ES modules. The versions that can are those of `engines`.
if (!process.features.require_module) {
  console.error(
    `This needs Node 20.19 or a later 20, or Node 22.12 or later. You have ${process.versions.node}.`,
  );
  process.exit(1);
}
