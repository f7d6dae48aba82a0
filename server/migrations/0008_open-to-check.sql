ALTER TABLE "reports" ADD COLUMN "open_to_check" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "reading_version" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
UPDATE "reports" SET "open_to_check" = "count_to_check" - (
	SELECT count(*) FROM "ticks" JOIN "findings" ON "findings"."id" = "ticks"."finding_id"
	WHERE "ticks"."report_id" = "reports"."id" AND "ticks"."fixed" AND "findings"."category" = 'to_check'
);
