// Each launch loads every module anew. These hold nothing of a launch, and are most of the loading.
const mockLoaded = {};
for (const name of ["@bidcheck/contract", "zod"])
  jest.doMock(name, () => {
    mockLoaded[name] ??= jest.requireActual(name);
    return mockLoaded[name];
  });
