CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"language" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "accounts_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" text PRIMARY KEY NOT NULL,
	"account_id" uuid NOT NULL,
	"push_token" text,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"subject_member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"params" jsonb NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"group_key" text,
	"idempotency_key" text,
	"read" boolean DEFAULT false NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"mail_queued_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"actor_id" uuid NOT NULL,
	"member_id" uuid,
	"entity_type" text NOT NULL,
	"entity_id" uuid NOT NULL,
	"entity_label" text,
	"action" text NOT NULL,
	"changes" jsonb NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "clock_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"timezone" text NOT NULL,
	"source" text NOT NULL,
	"lat" double precision,
	"lng" double precision,
	"accuracy_m" double precision,
	"is_location_missing" boolean DEFAULT false NOT NULL,
	"photo_path" text,
	"reason" text,
	"sent_at" timestamp (3) with time zone,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"voided_by" uuid,
	"voided_at" timestamp (3) with time zone,
	"void_reason" text,
	"confirmed_by" uuid,
	"confirmed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "comments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"body" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"timezone" text NOT NULL,
	"currency" text NOT NULL,
	"modules" text[] DEFAULT '{"clock","requests","expenses","schedule","insurance","projects","documents"}' NOT NULL,
	"photo_required" boolean DEFAULT false NOT NULL,
	"location_required" boolean DEFAULT false NOT NULL,
	"alert_lead_days" integer DEFAULT 30 NOT NULL,
	"retention_days" integer,
	"vacation_allowance_days" numeric(4, 1),
	"working_weekdays" integer[] DEFAULT '{1,2,3,4,5}' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "files" (
	"path" text PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"mime" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_by" uuid NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL,
	"owner_type" text,
	"owner_id" uuid,
	"member_id" uuid
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"date" date NOT NULL,
	"name" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "inconsistencies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"kind" text NOT NULL,
	"status" text DEFAULT 'open' NOT NULL,
	"archived_by" uuid,
	"archived_at" timestamp (3) with time zone,
	"archive_note" text,
	"archive_cause" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invites" (
	"member_id" uuid PRIMARY KEY NOT NULL,
	"nonce" uuid DEFAULT gen_random_uuid() NOT NULL,
	"invited_by" uuid NOT NULL,
	"language" text NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "judging_cursors" (
	"company_id" uuid PRIMARY KEY NOT NULL,
	"date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "pending_work_days" (
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "pending_work_days_member_id_date_pk" PRIMARY KEY("member_id","date")
);
--> statement-breakpoint
CREATE TABLE "roster_exempt_dates" (
	"company_id" uuid NOT NULL,
	"date" date NOT NULL,
	CONSTRAINT "roster_exempt_dates_company_id_date_pk" PRIMARY KEY("company_id","date")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "socket_io_attachments" (
	"id" bigserial NOT NULL,
	"created_at" timestamp with time zone DEFAULT now(),
	"payload" "bytea",
	CONSTRAINT "socket_io_attachments_id_unique" UNIQUE("id")
);
--> statement-breakpoint
CREATE TABLE "members" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"auth_user_id" uuid,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"search_name" text NOT NULL,
	"role" text NOT NULL,
	"team_id" uuid,
	"manager_id" uuid,
	"has_individual_manager" boolean DEFAULT false NOT NULL,
	"employee_number" text,
	"vacation_allowance_days" numeric(4, 1),
	"active" boolean DEFAULT true NOT NULL,
	"joined_at" timestamp (3) with time zone,
	"rejoined_at" timestamp (3) with time zone,
	"left_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"manager_id" uuid
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"member_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"channel" text NOT NULL,
	"enabled" boolean NOT NULL,
	CONSTRAINT "notification_preferences_member_id_kind_channel_pk" PRIMARY KEY("member_id","kind","channel")
);
--> statement-breakpoint
CREATE TABLE "allocations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"project_name" text NOT NULL,
	"percent" integer NOT NULL,
	"from" date NOT NULL,
	"to" date
);
--> statement-breakpoint
CREATE TABLE "documents" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"title" text NOT NULL,
	"category" text NOT NULL,
	"expires_on" date,
	"path" text NOT NULL,
	CONSTRAINT "documents_path_unique" UNIQUE("path")
);
--> statement-breakpoint
CREATE TABLE "policies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"insurer" text NOT NULL,
	"policy_number" text NOT NULL,
	"coverage" text NOT NULL,
	"expires_on" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"member_id" uuid NOT NULL,
	"type" text NOT NULL,
	"start_date" date,
	"end_date" date,
	"amount" numeric(10, 2),
	"currency" text,
	"reason" text NOT NULL,
	"linked_request_id" uuid,
	"clock_type" text,
	"clock_at" timestamp (3) with time zone,
	"wrong_clock_id" uuid,
	"status" text DEFAULT 'pending' NOT NULL,
	"decided_by" uuid,
	"decided_at" timestamp (3) with time zone,
	"reject_reason" text,
	"withdrawn_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"status_changed_at" timestamp (3) with time zone GENERATED ALWAYS AS (coalesce(decided_at, withdrawn_at, created_at)) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "shifts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"date" date NOT NULL,
	"start_time" time NOT NULL,
	"end_time" time NOT NULL,
	"break_minutes" integer NOT NULL,
	"timezone" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vacation_adjustments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"member_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"days" numeric(4, 1) NOT NULL,
	"reason" text NOT NULL,
	"created_by" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vacation_costs" (
	"request_id" uuid PRIMARY KEY NOT NULL,
	"dates" date[] NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "alerts" ADD CONSTRAINT "alerts_subject_member_id_members_id_fk" FOREIGN KEY ("subject_member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_id_members_id_fk" FOREIGN KEY ("actor_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clock_events" ADD CONSTRAINT "clock_events_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "comments" ADD CONSTRAINT "comments_author_id_members_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_uploaded_by_members_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "files" ADD CONSTRAINT "files_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "holidays" ADD CONSTRAINT "holidays_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inconsistencies" ADD CONSTRAINT "inconsistencies_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inconsistencies" ADD CONSTRAINT "inconsistencies_archived_by_members_id_fk" FOREIGN KEY ("archived_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invites" ADD CONSTRAINT "invites_invited_by_members_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "judging_cursors" ADD CONSTRAINT "judging_cursors_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "pending_work_days" ADD CONSTRAINT "pending_work_days_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "roster_exempt_dates" ADD CONSTRAINT "roster_exempt_dates_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_auth_user_id_accounts_id_fk" FOREIGN KEY ("auth_user_id") REFERENCES "public"."accounts"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "members" ADD CONSTRAINT "members_manager_id_members_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "teams" ADD CONSTRAINT "teams_manager_id_members_id_fk" FOREIGN KEY ("manager_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "allocations" ADD CONSTRAINT "allocations_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "documents" ADD CONSTRAINT "documents_path_files_path_fk" FOREIGN KEY ("path") REFERENCES "public"."files"("path") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "policies" ADD CONSTRAINT "policies_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_linked_request_id_requests_id_fk" FOREIGN KEY ("linked_request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_wrong_clock_id_clock_events_id_fk" FOREIGN KEY ("wrong_clock_id") REFERENCES "public"."clock_events"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "requests" ADD CONSTRAINT "requests_decided_by_members_id_fk" FOREIGN KEY ("decided_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shifts" ADD CONSTRAINT "shifts_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacation_adjustments" ADD CONSTRAINT "vacation_adjustments_member_id_members_id_fk" FOREIGN KEY ("member_id") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacation_adjustments" ADD CONSTRAINT "vacation_adjustments_created_by_members_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."members"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vacation_costs" ADD CONSTRAINT "vacation_costs_request_id_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_account_id_index" ON "sessions" USING btree ("account_id");--> statement-breakpoint
CREATE INDEX "sessions_push_token_index" ON "sessions" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "alerts_member_id_at_id_index" ON "alerts" USING btree ("member_id","at","id");--> statement-breakpoint
CREATE INDEX "alerts_unread" ON "alerts" USING btree ("member_id") WHERE not "alerts"."read";--> statement-breakpoint
CREATE INDEX "alerts_unread_mail" ON "alerts" USING btree ("mail_queued_at") WHERE not "alerts"."read";--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_member_id_idempotency_key_index" ON "alerts" USING btree ("member_id","idempotency_key");--> statement-breakpoint
CREATE INDEX "audit_entries_company_id_at_id_index" ON "audit_entries" USING btree ("company_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_company_id_entity_type_at_index" ON "audit_entries" USING btree ("company_id","entity_type","at");--> statement-breakpoint
CREATE INDEX "audit_entries_actor_id_at_id_index" ON "audit_entries" USING btree ("actor_id","at","id");--> statement-breakpoint
CREATE INDEX "audit_entries_member_id_at_id_index" ON "audit_entries" USING btree ("member_id","at","id");--> statement-breakpoint
CREATE INDEX "clock_events_timeline" ON "clock_events" USING btree ("member_id","at" DESC NULLS FIRST,"type","id","timezone","source","is_location_missing","sent_at","created_at","voided_at","confirmed_at");--> statement-breakpoint
CREATE INDEX "comments_target_id_at_id_index" ON "comments" USING btree ("target_id","at","id");--> statement-breakpoint
CREATE INDEX "files_owner_id_index" ON "files" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "files_uploaded_at_index" ON "files" USING btree ("uploaded_at") WHERE "files"."owner_id" is null;--> statement-breakpoint
CREATE UNIQUE INDEX "holidays_company_id_date_index" ON "holidays" USING btree ("company_id","date");--> statement-breakpoint
CREATE INDEX "inconsistencies_open" ON "inconsistencies" USING btree ("member_id","date") WHERE "inconsistencies"."status" = 'open';--> statement-breakpoint
CREATE UNIQUE INDEX "inconsistencies_one_per_day_and_kind" ON "inconsistencies" USING btree ("member_id","date","kind") WHERE "inconsistencies"."archive_cause" is null;--> statement-breakpoint
CREATE INDEX "inconsistencies_member_id_date_index" ON "inconsistencies" USING btree ("member_id","date");--> statement-breakpoint
CREATE INDEX "inconsistencies_status_date_id_index" ON "inconsistencies" USING btree ("status","date","id");--> statement-breakpoint
CREATE UNIQUE INDEX "members_one_active_membership" ON "members" USING btree ("auth_user_id") WHERE "members"."active";--> statement-breakpoint
CREATE UNIQUE INDEX "members_email_company_id_index" ON "members" USING btree ("email","company_id");--> statement-breakpoint
CREATE INDEX "members_company_id_search_name_id_index" ON "members" USING btree ("company_id","search_name","id");--> statement-breakpoint
CREATE INDEX "members_company_id_role_index" ON "members" USING btree ("company_id","role");--> statement-breakpoint
CREATE INDEX "members_employee_number_index" ON "members" USING btree ("employee_number");--> statement-breakpoint
CREATE INDEX "members_auth_user_id_index" ON "members" USING btree ("auth_user_id");--> statement-breakpoint
CREATE INDEX "members_manager_id_index" ON "members" USING btree ("manager_id");--> statement-breakpoint
CREATE INDEX "members_team_id_index" ON "members" USING btree ("team_id");--> statement-breakpoint
CREATE INDEX "teams_company_id_index" ON "teams" USING btree ("company_id");--> statement-breakpoint
CREATE INDEX "allocations_member_id_from_index" ON "allocations" USING btree ("member_id","from");--> statement-breakpoint
CREATE INDEX "allocations_by_end" ON "allocations" USING btree (coalesce("to", '2199-12-31'),"id");--> statement-breakpoint
CREATE INDEX "documents_member_id_expires_on_index" ON "documents" USING btree ("member_id","expires_on");--> statement-breakpoint
CREATE INDEX "documents_expires_on_id_index" ON "documents" USING btree ("expires_on","id");--> statement-breakpoint
CREATE INDEX "policies_member_id_expires_on_index" ON "policies" USING btree ("member_id","expires_on");--> statement-breakpoint
CREATE INDEX "policies_expires_on_id_index" ON "policies" USING btree ("expires_on","id");--> statement-breakpoint
CREATE INDEX "requests_member_id_status_end_date_index" ON "requests" USING btree ("member_id","status","end_date");--> statement-breakpoint
CREATE INDEX "requests_end_date_index" ON "requests" USING btree ("end_date");--> statement-breakpoint
CREATE INDEX "requests_status_changed_at_id_index" ON "requests" USING btree ("status_changed_at","id");--> statement-breakpoint
CREATE INDEX "requests_pending" ON "requests" USING btree ("status_changed_at","id") WHERE "requests"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "requests_linked_request_id_index" ON "requests" USING btree ("linked_request_id");--> statement-breakpoint
CREATE INDEX "shifts_roster" ON "shifts" USING btree ("member_id","date","start_time","end_time","id","break_minutes","timezone");--> statement-breakpoint
CREATE INDEX "vacation_adjustments_member_id_year_index" ON "vacation_adjustments" USING btree ("member_id","year");