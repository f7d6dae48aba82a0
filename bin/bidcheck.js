#!/usr/bin/env node
import { register } from "tsx/esm/api";

// No tsconfig: that of the folder we are started in is not ours.
register({ tsconfig: false });
await import("../server/cli/main.ts");
