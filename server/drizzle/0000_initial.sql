CREATE TABLE "airspace_failures" (
	"source" text PRIMARY KEY NOT NULL,
	"failed_at" timestamp with time zone NOT NULL,
	"reason" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "airspace_sources" (
	"source" text PRIMARY KEY NOT NULL,
	"updated_at" timestamp with time zone NOT NULL,
	"attribution" text NOT NULL,
	"extents" jsonb,
	"zone_count" integer NOT NULL,
	"rejections" text[] NOT NULL
);
--> statement-breakpoint
CREATE TABLE "airspace_zones" (
	"id" text PRIMARY KEY NOT NULL,
	"revision" text NOT NULL,
	"source" text NOT NULL,
	"layer" text NOT NULL,
	"bounds" "box" NOT NULL,
	"bbox" text NOT NULL,
	"properties" text NOT NULL,
	"geometry" text NOT NULL,
	"fine_outline" text NOT NULL,
	"medium_outline" text NOT NULL,
	"coarse_outline" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "assistant_exchanges" (
	"sequence" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "assistant_exchanges_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"question_id" uuid NOT NULL,
	"question" text NOT NULL,
	"flight_id" uuid,
	"asked_at" timestamp with time zone NOT NULL,
	"answer" jsonb
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_challenges" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"link_token_hash" text NOT NULL,
	"language" text NOT NULL,
	"failed_attempt_count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	CONSTRAINT "sign_in_challenges_link_unique" UNIQUE("link_token_hash")
);
--> statement-breakpoint
CREATE TABLE "plan_grants" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"plan" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "purchases" (
	"store" text NOT NULL,
	"purchase_id" text NOT NULL,
	"user_id" uuid NOT NULL,
	"plan" text NOT NULL,
	"state" text NOT NULL,
	"is_sandbox" boolean NOT NULL,
	"checked_at" timestamp with time zone NOT NULL,
	"next_check_at" timestamp with time zone,
	CONSTRAINT "purchases_store_purchase_id_pk" PRIMARY KEY("store","purchase_id")
);
--> statement-breakpoint
CREATE TABLE "file_links" (
	"storage_key" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	CONSTRAINT "file_links_storage_key_record_id_pk" PRIMARY KEY("storage_key","record_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"storage_key" uuid PRIMARY KEY NOT NULL,
	"owner_id" uuid NOT NULL,
	"sha256" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	"released_at" timestamp with time zone
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"email" text NOT NULL,
	"status" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "job_schedule" (
	"name" text PRIMARY KEY NOT NULL,
	"next_run_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applied_changes" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"result" jsonb NOT NULL,
	CONSTRAINT "applied_changes_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "records" (
	"id" uuid PRIMARY KEY NOT NULL,
	"entity" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"fields" jsonb NOT NULL,
	"fields_length" integer NOT NULL,
	"referenced_ids" uuid[] NOT NULL,
	"deleted" boolean NOT NULL,
	"team_id" uuid,
	"audience" text,
	"assignee_id" uuid,
	"revision" uuid NOT NULL,
	"version" bigint NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "revisions" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"owner_id" uuid NOT NULL,
	"version" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "activity_events" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"sequence" bigint GENERATED ALWAYS AS IDENTITY (sequence name "activity_events_sequence_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"actor_id" uuid NOT NULL,
	"actor_name" text NOT NULL,
	"verb" text NOT NULL,
	"target_id" uuid NOT NULL,
	"target_name" text NOT NULL,
	"target_user_id" uuid,
	"invite_id" uuid,
	"approval_id" uuid,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "approvals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"flight_id" uuid NOT NULL,
	"plan_version" integer NOT NULL,
	"approver_id" uuid,
	"decision" text NOT NULL,
	"comment" text NOT NULL,
	"at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "tasks" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"team_id" uuid NOT NULL,
	"assignee_id" uuid NOT NULL,
	"title" text NOT NULL,
	"due_date" text,
	"flight_id" uuid,
	"flight_title" text,
	"status" text NOT NULL,
	"updated_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "usage_claims" (
	"user_id" uuid NOT NULL,
	"limit_id" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"month" text NOT NULL,
	CONSTRAINT "usage_claims_user_id_limit_id_subject_id_pk" PRIMARY KEY("user_id","limit_id","subject_id")
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"seat_limit" integer NOT NULL,
	CONSTRAINT "teams_owner_unique" UNIQUE("owner_id")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text DEFAULT '' NOT NULL,
	"operator_reg_no" text,
	"phone" text,
	"language" text NOT NULL,
	"plan" text DEFAULT 'free' NOT NULL,
	"team_id" uuid,
	"role" text,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "weather_copies" (
	"key" text PRIMARY KEY NOT NULL,
	"value" jsonb NOT NULL,
	"fetched_at" timestamp with time zone NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "assistant_exchanges" ADD CONSTRAINT "assistant_exchanges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_grants" ADD CONSTRAINT "plan_grants_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchases" ADD CONSTRAINT "purchases_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_links" ADD CONSTRAINT "file_links_storage_key_files_storage_key_fk" FOREIGN KEY ("storage_key") REFERENCES "public"."files"("storage_key") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applied_changes" ADD CONSTRAINT "applied_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "revisions" ADD CONSTRAINT "revisions_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_actor_id_users_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_target_user_id_users_id_fk" FOREIGN KEY ("target_user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_invite_id_invites_id_fk" FOREIGN KEY ("invite_id") REFERENCES "public"."invites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "activity_events" ADD CONSTRAINT "activity_events_approval_id_approvals_id_fk" FOREIGN KEY ("approval_id") REFERENCES "public"."approvals"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_flight_id_records_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."records"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_assignee_id_users_id_fk" FOREIGN KEY ("assignee_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tasks" ADD CONSTRAINT "tasks_flight_id_records_id_fk" FOREIGN KEY ("flight_id") REFERENCES "public"."records"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "usage_claims" ADD CONSTRAINT "usage_claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "airspace_zones_bounds_index" ON "airspace_zones" USING gist ("bounds");--> statement-breakpoint
CREATE UNIQUE INDEX "assistant_exchanges_question_index" ON "assistant_exchanges" USING btree ("user_id","question_id");--> statement-breakpoint
CREATE INDEX "assistant_exchanges_history_index" ON "assistant_exchanges" USING btree ("user_id","sequence");--> statement-breakpoint
CREATE INDEX "assistant_exchanges_reservation_index" ON "assistant_exchanges" USING btree ("asked_at") WHERE "assistant_exchanges"."answer" is null;--> statement-breakpoint
CREATE INDEX "sessions_user_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_user_index" ON "purchases" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "purchases_next_check_index" ON "purchases" USING btree ("next_check_at");--> statement-breakpoint
CREATE INDEX "file_links_record_index" ON "file_links" USING btree ("record_id");--> statement-breakpoint
CREATE UNIQUE INDEX "files_owner_content_index" ON "files" USING btree ("owner_id","sha256");--> statement-breakpoint
CREATE INDEX "invites_team_index" ON "invites" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "invites_email_index" ON "invites" USING btree ("email");--> statement-breakpoint
CREATE UNIQUE INDEX "records_owner_version_index" ON "records" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "records_owner_entity_index" ON "records" USING btree ("owner_id","entity");--> statement-breakpoint
CREATE INDEX "records_references_index" ON "records" USING gin ("referenced_ids") WITH (fastupdate=off);--> statement-breakpoint
CREATE UNIQUE INDEX "revisions_owner_version_index" ON "revisions" USING btree ("owner_id","version");--> statement-breakpoint
CREATE INDEX "activity_events_team_index" ON "activity_events" USING btree ("team_id","sequence");--> statement-breakpoint
CREATE INDEX "activity_events_actor_index" ON "activity_events" USING btree ("actor_id","sequence");--> statement-breakpoint
CREATE INDEX "activity_events_target_user_index" ON "activity_events" USING btree ("target_user_id");--> statement-breakpoint
CREATE INDEX "activity_events_invite_index" ON "activity_events" USING btree ("invite_id");--> statement-breakpoint
CREATE INDEX "activity_events_approval_index" ON "activity_events" USING btree ("approval_id");--> statement-breakpoint
CREATE INDEX "approvals_flight_index" ON "approvals" USING btree ("flight_id");--> statement-breakpoint
CREATE INDEX "approvals_approver_index" ON "approvals" USING btree ("approver_id");--> statement-breakpoint
CREATE INDEX "tasks_team_index" ON "tasks" USING btree ("team_id","status");--> statement-breakpoint
CREATE INDEX "tasks_assignee_index" ON "tasks" USING btree ("assignee_id");--> statement-breakpoint
CREATE INDEX "tasks_flight_index" ON "tasks" USING btree ("flight_id");--> statement-breakpoint
CREATE INDEX "usage_claims_month_index" ON "usage_claims" USING btree ("user_id","month","limit_id");--> statement-breakpoint
CREATE INDEX "users_team_index" ON "users" USING btree ("team_id");