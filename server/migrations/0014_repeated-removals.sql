ALTER TABLE "store_notes" ADD COLUMN "idempotency_hash" text;--> statement-breakpoint
ALTER TABLE "store_notes" ADD COLUMN "cited_by" integer[];