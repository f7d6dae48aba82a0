ALTER TABLE "document_requests" ADD COLUMN "closed" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "problem" text;--> statement-breakpoint
-- A request that the check has moved on from is closed.
UPDATE "document_requests" AS request SET "closed" = true
WHERE NOT "fulfilled" AND EXISTS (
	SELECT FROM "status_changes"
	WHERE "check_id" = request."check_id" AND "status" <> 'waiting_for_documents' AND "at" > request."requested_at"
);--> statement-breakpoint
-- One whose last file the bidder deleted is not fulfilled. It is open if the check has been waiting ever since.
UPDATE "document_requests" AS request
SET "fulfilled" = false, "closed" = EXISTS (
	SELECT FROM "status_changes" WHERE "check_id" = request."check_id" AND "at" > emptied."at"
)
FROM (
	SELECT "request_id", max("deleted_at") AS "at" FROM "documents"
	GROUP BY "request_id"
	HAVING count("deleted_at") = count(*) AND (array_agg("removal_reason" ORDER BY "deleted_at" DESC))[1] = 'request'
) AS emptied
WHERE request."fulfilled" AND emptied."request_id" = request."id";--> statement-breakpoint
UPDATE "document_requests" SET "closed" = true
WHERE NOT "fulfilled" AND "check_id" IN (SELECT "id" FROM "checks" WHERE "status" <> 'waiting_for_documents');--> statement-breakpoint
-- A check that was waiting only for such closed requests starts.
WITH started AS (
	UPDATE "checks" SET "status" = 'being_checked', "updated_at" = now()
	WHERE "status" = 'waiting_for_documents' AND "id" IN (
		SELECT "check_id" FROM "document_requests" GROUP BY "check_id" HAVING bool_and("fulfilled" OR "closed")
	)
	RETURNING "id"
)
INSERT INTO "status_changes" ("check_id", "status", "at") SELECT "id", 'being_checked', now() FROM started;
