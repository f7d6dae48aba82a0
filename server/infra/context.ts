import type { CheckKeys } from "./crypto/checkKeys";
import type { Keyring } from "./crypto/keyring";
import type { Database, Queries } from "./database/database";
import type { Jobs } from "./jobs";
import type { Logger } from "./log";
import type { Mailer } from "./mail";
import type { ObjectStore } from "./objects/store";
import type { PushChannel } from "./push";
import type { Settings } from "./settings";
import type { WorkerPool } from "./workers/pool";
import type { WorkingCopies } from "./workers/workingCopies";

/** All that the real server, the stand-in and the tests differ in. */
export interface Parts {
  settings: Settings;
  masterKey: Uint8Array;
  providerToken: string;
  database: Database;
  objects: ObjectStore;
  mailer: Mailer;
  push: PushChannel | null;
  /** For servers that share one. */
  workers?: WorkerPool;
  log: Logger;
  now(): Date;
  generateCode(digits: number): string;
}

export interface Context extends Omit<Parts, "masterKey"> {
  db: Queries;
  keyring: Keyring;
  checkKeys: CheckKeys;
  jobs: Jobs;
  workers: WorkerPool;
  workingCopies: WorkingCopies;
}
