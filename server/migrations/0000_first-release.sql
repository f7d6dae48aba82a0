CREATE TABLE "deletions" (
	"position" bigserial PRIMARY KEY NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"check_id" uuid NOT NULL,
	"order_hash" text,
	"deleted_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "deletions_id_unique" UNIQUE("id"),
	CONSTRAINT "deletions_orderHash_unique" UNIQUE("order_hash")
);
--> statement-breakpoint
CREATE TABLE "network_allowances" (
	"network_hash" text PRIMARY KEY NOT NULL,
	"codes_sent" integer NOT NULL,
	"window_ends_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid,
	"last_used_refresh_hash" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_states" (
	"email_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text,
	"code_expires_at" timestamp (3) with time zone,
	"tries" integer DEFAULT 0 NOT NULL,
	"sent_at" timestamp (3) with time zone[] NOT NULL,
	"wrong_at" timestamp (3) with time zone[] DEFAULT '{}' NOT NULL,
	"wrong_from" text[] DEFAULT '{}' NOT NULL,
	"forget_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"session_id" uuid NOT NULL,
	"predecessor_hash" text,
	"expires_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email_hash" text NOT NULL,
	"sealed_email" "bytea" NOT NULL,
	"push_enabled" boolean DEFAULT true NOT NULL,
	"push_resumed_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_emailHash_unique" UNIQUE("email_hash")
);
--> statement-breakpoint
CREATE TABLE "checks" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_ref" text NOT NULL,
	"email_hash" text,
	"sealed_email" "bytea",
	"country" text NOT NULL,
	"tender_title" text NOT NULL,
	"authority" text NOT NULL,
	"tender_ref" text NOT NULL,
	"submission_deadline" timestamp (3) with time zone NOT NULL,
	"status" text NOT NULL,
	"estimated_ready_at" timestamp (3) with time zone,
	"retain_until" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "checks_orderRef_unique" UNIQUE("order_ref")
);
--> statement-breakpoint
CREATE TABLE "document_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"check_id" uuid NOT NULL,
	"sealed_text" "bytea" NOT NULL,
	"fulfilled" boolean DEFAULT false NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "status_changes" (
	"position" bigserial PRIMARY KEY NOT NULL,
	"check_id" uuid NOT NULL,
	"status" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"check_id" uuid NOT NULL,
	"request_id" uuid,
	"sealed_name" "bytea" NOT NULL,
	"mime_type" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"page_count" integer NOT NULL,
	"storage_key" text NOT NULL,
	"cipher_header" "bytea" NOT NULL,
	"idempotency_hash" text,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"delete_after" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	"removal_reason" text,
	CONSTRAINT "documents_idempotencyHash_unique" UNIQUE("idempotency_hash")
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"id" uuid PRIMARY KEY NOT NULL,
	"key_check" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "object_removals" (
	"key" text PRIMARY KEY NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "devices" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"sealed_token" "bytea" NOT NULL,
	"platform" text NOT NULL,
	"last_seen_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "devices_sessionId_unique" UNIQUE("session_id"),
	CONSTRAINT "devices_tokenHash_unique" UNIQUE("token_hash")
);
--> statement-breakpoint
CREATE TABLE "notification_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"check_id" uuid NOT NULL,
	"type" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "findings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"report_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"category" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"check_id" uuid NOT NULL,
	"published_at" timestamp (3) with time zone NOT NULL,
	"count_rejection" integer NOT NULL,
	"count_to_check" integer NOT NULL,
	"count_in_order" integer NOT NULL,
	"open_rejection" integer NOT NULL,
	"tick_version" bigint NOT NULL,
	"sealed_findings" "bytea",
	"pdf_storage_key" text,
	"pdf_cipher_header" "bytea",
	CONSTRAINT "reports_checkId_unique" UNIQUE("check_id")
);
--> statement-breakpoint
CREATE TABLE "ticks" (
	"finding_id" uuid PRIMARY KEY NOT NULL,
	"report_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"fixed" boolean NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"source" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "document_requests" ADD CONSTRAINT "document_requests_check_id_checks_id_fk" FOREIGN KEY ("check_id") REFERENCES "public"."checks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "status_changes" ADD CONSTRAINT "status_changes_check_id_checks_id_fk" FOREIGN KEY ("check_id") REFERENCES "public"."checks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_check_id_checks_id_fk" FOREIGN KEY ("check_id") REFERENCES "public"."checks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_request_id_document_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."document_requests"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "devices" ADD CONSTRAINT "devices_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_events" ADD CONSTRAINT "notification_events_check_id_checks_id_fk" FOREIGN KEY ("check_id") REFERENCES "public"."checks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "findings" ADD CONSTRAINT "findings_report_id_reports_id_fk" FOREIGN KEY ("report_id") REFERENCES "public"."reports"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reports" ADD CONSTRAINT "reports_check_id_checks_id_fk" FOREIGN KEY ("check_id") REFERENCES "public"."checks"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticks" ADD CONSTRAINT "ticks_finding_id_findings_id_fk" FOREIGN KEY ("finding_id") REFERENCES "public"."findings"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "tokens_session_id_index" ON "tokens" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "checks_email_hash_index" ON "checks" USING btree ("email_hash");--> statement-breakpoint
CREATE INDEX "checks_status_id_index" ON "checks" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "checks_retain_until_index" ON "checks" USING btree ("retain_until") WHERE "checks"."email_hash" is null;--> statement-breakpoint
CREATE INDEX "document_requests_check_id_index" ON "document_requests" USING btree ("check_id");--> statement-breakpoint
CREATE INDEX "status_changes_check_id_index" ON "status_changes" USING btree ("check_id");--> statement-breakpoint
CREATE INDEX "documents_check_id_index" ON "documents" USING btree ("check_id");--> statement-breakpoint
CREATE INDEX "documents_request_id_index" ON "documents" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "documents_delete_after_index" ON "documents" USING btree ("delete_after") WHERE "documents"."deleted_at" is null;--> statement-breakpoint
CREATE INDEX "object_removals_due_at_index" ON "object_removals" USING btree ("due_at");--> statement-breakpoint
CREATE INDEX "devices_user_id_index" ON "devices" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "notification_events_check_id_index" ON "notification_events" USING btree ("check_id");--> statement-breakpoint
CREATE INDEX "findings_report_id_index" ON "findings" USING btree ("report_id");--> statement-breakpoint
CREATE INDEX "ticks_report_id_position_index" ON "ticks" USING btree ("report_id","position");