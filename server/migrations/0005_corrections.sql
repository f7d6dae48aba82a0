ALTER TABLE "reports" ADD COLUMN "revision" integer DEFAULT 1 NOT NULL;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "revised_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "sealed_correction" "bytea";--> statement-breakpoint
ALTER TABLE "reports" ADD COLUMN "sealed_receipt" "bytea";