DROP INDEX "ticks_report_id_position_index";--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "findings_format" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
CREATE INDEX "ticks_report_id_index" ON "ticks" USING btree ("report_id");--> statement-breakpoint
ALTER TABLE "findings" DROP COLUMN "position";--> statement-breakpoint
ALTER TABLE "ticks" DROP COLUMN "position";