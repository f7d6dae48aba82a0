CREATE TABLE "store_notes" (
	"storage_key" text PRIMARY KEY NOT NULL,
	"check_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"value" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "role" text DEFAULT 'bid' NOT NULL;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "envelope_storage_key" text;--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "envelope_cipher_header" "bytea";--> statement-breakpoint
ALTER TABLE "documents" ADD COLUMN "sealed_signatures" "bytea";--> statement-breakpoint
ALTER TABLE "store_notes" ADD CONSTRAINT "store_notes_check_id_checks_id_fk" FOREIGN KEY ("check_id") REFERENCES "public"."checks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "store_notes_check_id_index" ON "store_notes" USING btree ("check_id");