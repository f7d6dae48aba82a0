CREATE TABLE "staff" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email_hash" text NOT NULL,
	"sealed_email" "bytea" NOT NULL,
	"name" text NOT NULL,
	"role" text NOT NULL,
	"language" text,
	CONSTRAINT "staff_emailHash_unique" UNIQUE("email_hash")
);
--> statement-breakpoint
CREATE TABLE "assignments" (
	"check_id" uuid PRIMARY KEY NOT NULL,
	"staff_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "history" (
	"id" uuid PRIMARY KEY NOT NULL,
	"check_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor_kind" text NOT NULL,
	"actor_id" uuid,
	"actor_name" text,
	"action" text NOT NULL,
	"document_id" uuid
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD COLUMN "staff_id" uuid;--> statement-breakpoint
ALTER TABLE "deletions" ADD COLUMN "actor_kind" text DEFAULT 'bidder' NOT NULL;--> statement-breakpoint
ALTER TABLE "deletions" ADD COLUMN "actor_name" text;--> statement-breakpoint
ALTER TABLE "assignments" ADD CONSTRAINT "assignments_check_id_checks_id_fk" FOREIGN KEY ("check_id") REFERENCES "public"."checks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history" ADD CONSTRAINT "history_check_id_checks_id_fk" FOREIGN KEY ("check_id") REFERENCES "public"."checks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "history_check_id_document_id_index" ON "history" USING btree ("check_id","document_id");--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_staff_id_staff_id_fk" FOREIGN KEY ("staff_id") REFERENCES "public"."staff"("id") ON DELETE cascade ON UPDATE no action;