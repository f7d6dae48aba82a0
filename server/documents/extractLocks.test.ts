import { expect, test } from "vitest";
import { removeDueObjects } from "../infra/objects/removals";
import { DAY_MS } from "../infra/time";
import { fillAccount } from "../testing/fullAccount";
import { allRows, objectKeys } from "../testing/inventory";
import { overlap } from "../testing/races";
import { HAS_SERVICES } from "../testing/services";
import { serverSuite } from "../testing/suite";
import { isExtract, keepExtract } from "./extracts";
import { removeExpiredDocuments } from "./removal";

const server = serverSuite();

test.runIf(HAS_SERVICES)(
  "an extract that is being kept as its file expires goes with it",
  async () => {
    const { context, clock } = server;
    const { waiting } = await fillAccount(server);
    const file = { id: waiting.document.id, checkId: waiting.check.id };
    await overlap(
      server,
      () => keepExtract(context, file, "words", "Garanția"),
      () => {
        clock.advance(91 * DAY_MS);
        return removeExpiredDocuments(context);
      },
    );
    await removeDueObjects(context);
    expect((await objectKeys(context)).filter(isExtract)).toEqual([]);
    expect((await allRows(context, "public"))["public.extracts"]).toEqual([]);
  },
);
