ALTER TABLE "sessions" ADD COLUMN "client" text;--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "refreshed_at" timestamp (3) with time zone;--> statement-breakpoint
ALTER TABLE "sign_in_states" ADD COLUMN "used_code_hash" text;--> statement-breakpoint
ALTER TABLE "sign_in_states" ADD COLUMN "used_with_key_hash" text;--> statement-breakpoint
ALTER TABLE "sign_in_states" ADD COLUMN "session_id" uuid;