CREATE TABLE "extracts" (
	"document_id" uuid NOT NULL,
	"name_hash" text NOT NULL,
	"storage_key" text NOT NULL,
	CONSTRAINT "extracts_document_id_name_hash_pk" PRIMARY KEY("document_id","name_hash")
);
--> statement-breakpoint
ALTER TABLE "extracts" ADD CONSTRAINT "extracts_document_id_documents_id_fk" FOREIGN KEY ("document_id") REFERENCES "public"."documents"("id") ON DELETE cascade ON UPDATE no action;