ALTER TABLE "checks" ADD COLUMN "previous_deadline" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "reminded" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "checks" ADD COLUMN "sample" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notification_events" ADD COLUMN "awaits_mail" boolean DEFAULT false NOT NULL;--> statement-breakpoint
ALTER TABLE "notification_events" ADD COLUMN "mailed_with" uuid;--> statement-breakpoint
CREATE INDEX "checks_submission_deadline_index" ON "checks" USING btree ("submission_deadline");--> statement-breakpoint
-- The sample orders of release 1.0.
UPDATE "checks" SET "sample" = true WHERE ("order_ref", "tender_ref") IN (
	('BC-10391', 'JN 31/26'), ('BC-10420', 'SCN9900298'), ('BC-10467', 'ЈН 12/27'),
	('BC-10482', 'SCN9900412'), ('BC-10495', 'CN9900587'), ('BC-10501', 'JN 4/27')
);
