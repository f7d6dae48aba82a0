import { MAX_FINDINGS, MAX_REPORT_JSON_BYTES } from "@bidcheck/contract";
import {
  draftCitationSchema,
  draftSchema,
  draftVersionSchema,
  previewSchema,
  verdictListSchema,
} from "@bidcheck/contract/desk/drafts";
import * as z from "zod";
import { findCheck } from "../check-record/access";
import { recordReading } from "../check-record/history";
import { answering, idParams, type Routes } from "../infra/http/routes";
import { askedLanguage } from "../infra/language";
import { onBehalfOf } from "../infra/workers/callers";
import { checkCitations } from "../reports/evidence";
import {
  discardDraft,
  readDraft,
  requireReviewable,
  saveDraft,
} from "./editing";
import { previewDraft, publishDraft } from "./publishing";
import { toNewCitation } from "./reportForms";
import { versionOf } from "./storedDraft";

const ofCheck = { params: idParams };
const ofVersion = { ...ofCheck, body: draftVersionSchema };
const large = { bodyLimit: MAX_REPORT_JSON_BYTES };

export const draftRoutes: Routes = {
  provider(router, context) {
    router.get(
      "/checks/:id/draft",
      answering(
        draftSchema,
        "The desk's draft of a report or a correction",
        ofCheck,
      ),
      async ({ actor, params: { id } }) => {
        const draft = await readDraft(context, actor, id);
        if (draft.content.findings.length > 0)
          await recordReading(context, {
            actor,
            checkId: id,
            action: "report_read",
          });
        return draft;
      },
    );

    router.get(
      "/checks/:id/draft/version",
      answering(draftVersionSchema, "The draft's version alone", ofCheck),
      async ({ actor, params: { id } }) => {
        requireReviewable(await findCheck(context.db, actor, id));
        return { version: await versionOf(context.db, id) };
      },
    );

    router.put(
      "/checks/:id/draft",
      {
        ...large,
        ...answering(draftSchema, "Replace this version of the draft", {
          ...ofCheck,
          body: draftSchema.pick({ version: true, content: true }),
        }),
      },
      ({ actor, params, body }) => saveDraft(context, actor, params.id, body),
    );

    router.post(
      "/checks/:id/draft/citations",
      {
        ...large,
        ...answering(verdictListSchema, "Check citations as publishing would", {
          ...ofCheck,
          body: z.object({
            citations: z.array(draftCitationSchema).max(MAX_FINDINGS),
          }),
        }),
      },
      async (request) => {
        const { actor, params, body } = request;
        requireReviewable(await findCheck(context.db, actor, params.id));
        return {
          verdicts: await checkCitations(
            onBehalfOf(context, request),
            actor,
            params.id,
            body.citations.map(toNewCitation),
          ),
        };
      },
    );

    router.post(
      "/checks/:id/draft/preview",
      answering(
        previewSchema,
        "What publishing this version would do",
        ofVersion,
      ),
      (request) =>
        previewDraft(
          onBehalfOf(context, request),
          request.actor,
          request.params.id,
          request.body.version,
          askedLanguage(request.headers),
        ),
    );

    for (const [action, act] of Object.entries({
      publish: publishDraft,
      discard: discardDraft,
    })) {
      router.post(
        `/checks/:id/draft/${action}`,
        answering(
          draftSchema,
          `End the draft: ${action} this version`,
          ofVersion,
        ),
        async (request) => {
          const { actor, params, body } = request;
          await act(
            onBehalfOf(context, request),
            actor,
            params.id,
            body.version,
          );
          return readDraft(context, actor, params.id);
        },
      );
    }
  },
};
