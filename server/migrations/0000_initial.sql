CREATE TYPE "public"."role" AS ENUM('owner', 'mechanic', 'coach', 'driver', 'parent');--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp with time zone NOT NULL,
	"tries" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_ins" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"token_hash" text NOT NULL,
	"previous_token_hash" text
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"password_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_change_number" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "attempts" (
	"key" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"expires_at" timestamp with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "circuits" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"country" text,
	"region" text NOT NULL,
	"centre" jsonb,
	CONSTRAINT "circuits_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "layouts" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"circuit_id" text NOT NULL,
	"name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"path" jsonb NOT NULL,
	"length_m" integer NOT NULL,
	"start_line" jsonb NOT NULL,
	"corners" jsonb NOT NULL,
	CONSTRAINT "layouts_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "team_replies" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"outcome" text NOT NULL,
	"cursor" bigint NOT NULL,
	CONSTRAINT "team_replies_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "team_stamps" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"change_number" bigint NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"sender_id" uuid,
	"removed" boolean NOT NULL,
	CONSTRAINT "team_stamps_id_team_id_kind_pk" PRIMARY KEY("id","team_id","kind")
);
--> statement-breakpoint
CREATE TABLE "user_replies" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"outcome" text NOT NULL,
	"cursor" bigint NOT NULL,
	CONSTRAINT "user_replies_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "user_stamps" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"change_number" bigint NOT NULL,
	"edited_at" timestamp with time zone NOT NULL,
	"sender_id" uuid,
	"removed" boolean NOT NULL,
	CONSTRAINT "user_stamps_id_user_id_kind_pk" PRIMARY KEY("id","user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "file_assets" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"owner_type" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"name" text NOT NULL,
	"mime" text NOT NULL,
	"size" integer NOT NULL,
	"storage_key" uuid NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	CONSTRAINT "file_assets_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "drivers" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"category" text NOT NULL,
	"number" integer,
	CONSTRAINT "drivers_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "engines" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"model" text NOT NULL,
	"serial" text NOT NULL,
	"hours" double precision NOT NULL,
	"hours_read_at" timestamp with time zone NOT NULL,
	CONSTRAINT "engines_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "equipment" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"notes" text NOT NULL,
	CONSTRAINT "equipment_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "loggers" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"kind" text NOT NULL,
	"address" text NOT NULL,
	"name" text NOT NULL,
	"serial" text NOT NULL,
	"firmware" text,
	"last_connected_at" timestamp with time zone NOT NULL,
	"last_driver_id" uuid,
	"last_vehicle_id" uuid,
	"last_engine_id" uuid,
	CONSTRAINT "loggers_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "service_records" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"vehicle_id" uuid,
	"engine_id" uuid,
	"done_at" timestamp with time zone NOT NULL,
	"item" text NOT NULL,
	"due_every_hours" double precision,
	"due_every_sessions" integer,
	"notes" text NOT NULL,
	CONSTRAINT "service_records_team_id_id_pk" PRIMARY KEY("team_id","id"),
	CONSTRAINT "service_records_one_subject" CHECK (num_nonnulls("service_records"."vehicle_id", "service_records"."engine_id") = 1)
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"chassis" text NOT NULL,
	"year" integer,
	"has_gearbox" boolean NOT NULL,
	"retired" boolean NOT NULL,
	"notes" text NOT NULL,
	CONSTRAINT "vehicles_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "memberships" (
	"team_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"role" "role" NOT NULL,
	"driver_id" uuid,
	CONSTRAINT "memberships_team_id_user_id_pk" PRIMARY KEY("team_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "favorites" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"circuit_id" text NOT NULL,
	CONSTRAINT "favorites_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "preferences" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"theme" text NOT NULL,
	"speed_unit" text NOT NULL,
	"pressure_unit" text NOT NULL,
	"last_view_id" uuid,
	CONSTRAINT "preferences_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "saved_views" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"name" text NOT NULL,
	"charts" jsonb NOT NULL,
	CONSTRAINT "saved_views_user_id_id_pk" PRIMARY KEY("user_id","id")
);
--> statement-breakpoint
CREATE TABLE "conditions" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"purpose" text,
	"surface" text,
	"air_temperature_c" double precision,
	"hot_pressure_front_bar" double precision,
	"hot_pressure_rear_bar" double precision,
	CONSTRAINT "conditions_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "lap_validities" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"valid" boolean NOT NULL,
	CONSTRAINT "lap_validities_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "laps" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"kind" text NOT NULL,
	"time_ms" integer NOT NULL,
	"valid" boolean NOT NULL,
	"invalid_reason" text,
	"sample_key" uuid,
	CONSTRAINT "laps_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "notes" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"lap_id" uuid,
	"author_id" uuid NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"text" text NOT NULL,
	CONSTRAINT "notes_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "runs" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"vehicle_id" uuid,
	"engine_id" uuid,
	"started_at" timestamp with time zone NOT NULL,
	"duration_ms" integer NOT NULL,
	CONSTRAINT "runs_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"driver_id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"engine_id" uuid,
	"circuit_id" text NOT NULL,
	"layout_id" uuid,
	"setup_id" uuid NOT NULL,
	"logger_id" uuid,
	"started_at" timestamp with time zone NOT NULL,
	"duration_ms" integer NOT NULL,
	"file_name" text NOT NULL,
	"source_file" text NOT NULL,
	"raw_key" uuid NOT NULL,
	CONSTRAINT "sessions_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
CREATE TABLE "setups" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"version" integer NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"created_by" uuid NOT NULL,
	"created_by_name" text NOT NULL,
	"front_width_mm" integer,
	"rear_width_mm" integer,
	"ride_height" text NOT NULL,
	"camber_deg" double precision,
	"caster_deg" double precision,
	"tyre_pressure_front_bar" double precision,
	"tyre_pressure_rear_bar" double precision,
	"gearing" text NOT NULL,
	"carb" text NOT NULL,
	"notes" text NOT NULL,
	"toe_mm" double precision,
	"axle" text NOT NULL,
	"front_hubs" text NOT NULL,
	"rear_hubs" text NOT NULL,
	"torsion_bars" text NOT NULL,
	"seat_position" text NOT NULL,
	"ballast_kg" double precision,
	"main_jet" text NOT NULL,
	"needle" text NOT NULL,
	"plug" text NOT NULL,
	"tyre_set_id" uuid,
	CONSTRAINT "setups_team_id_id_pk" PRIMARY KEY("team_id","id"),
	CONSTRAINT "setups_version_unique" UNIQUE("vehicle_id","version","team_id"),
	CONSTRAINT "setups_front_pressure" CHECK ("setups"."tyre_pressure_front_bar" between 0.3 and 2.5),
	CONSTRAINT "setups_rear_pressure" CHECK ("setups"."tyre_pressure_rear_bar" between 0.3 and 2.5)
);
--> statement-breakpoint
CREATE TABLE "teams" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"invite_code" text NOT NULL,
	"invite_roles" "role"[] NOT NULL,
	"last_change_number" bigint DEFAULT 0 NOT NULL,
	CONSTRAINT "teams_invite_code_unique" UNIQUE("invite_code")
);
--> statement-breakpoint
CREATE TABLE "uploads" (
	"team_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"content_id" uuid NOT NULL,
	"size_bytes" integer NOT NULL,
	"uploaded_at" timestamp with time zone NOT NULL,
	"claimed" boolean NOT NULL,
	CONSTRAINT "uploads_team_id_id_pk" PRIMARY KEY("team_id","id")
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sign_ins" ADD CONSTRAINT "sign_ins_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "circuits" ADD CONSTRAINT "circuits_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "layouts" ADD CONSTRAINT "layouts_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_replies" ADD CONSTRAINT "team_replies_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "team_stamps" ADD CONSTRAINT "team_stamps_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_replies" ADD CONSTRAINT "user_replies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "user_stamps" ADD CONSTRAINT "user_stamps_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_assets" ADD CONSTRAINT "file_assets_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_assets" ADD CONSTRAINT "file_assets_storage_key_fk" FOREIGN KEY ("team_id","storage_key") REFERENCES "public"."uploads"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "drivers" ADD CONSTRAINT "drivers_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "engines" ADD CONSTRAINT "engines_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "equipment" ADD CONSTRAINT "equipment_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loggers" ADD CONSTRAINT "loggers_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loggers" ADD CONSTRAINT "loggers_last_driver_id_fk" FOREIGN KEY ("team_id","last_driver_id") REFERENCES "public"."drivers"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loggers" ADD CONSTRAINT "loggers_last_vehicle_id_fk" FOREIGN KEY ("team_id","last_vehicle_id") REFERENCES "public"."vehicles"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loggers" ADD CONSTRAINT "loggers_last_engine_id_fk" FOREIGN KEY ("team_id","last_engine_id") REFERENCES "public"."engines"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_vehicle_id_fk" FOREIGN KEY ("team_id","vehicle_id") REFERENCES "public"."vehicles"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_records" ADD CONSTRAINT "service_records_engine_id_fk" FOREIGN KEY ("team_id","engine_id") REFERENCES "public"."engines"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "memberships" ADD CONSTRAINT "memberships_driver_id_fk" FOREIGN KEY ("team_id","driver_id") REFERENCES "public"."drivers"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favorites" ADD CONSTRAINT "favorites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preferences" ADD CONSTRAINT "preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_views" ADD CONSTRAINT "saved_views_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conditions" ADD CONSTRAINT "conditions_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conditions" ADD CONSTRAINT "conditions_id_fk" FOREIGN KEY ("team_id","id") REFERENCES "public"."sessions"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lap_validities" ADD CONSTRAINT "lap_validities_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "lap_validities" ADD CONSTRAINT "lap_validities_id_fk" FOREIGN KEY ("team_id","id") REFERENCES "public"."laps"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "laps" ADD CONSTRAINT "laps_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "laps" ADD CONSTRAINT "laps_session_id_fk" FOREIGN KEY ("team_id","session_id") REFERENCES "public"."sessions"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "laps" ADD CONSTRAINT "laps_sample_key_fk" FOREIGN KEY ("team_id","sample_key") REFERENCES "public"."uploads"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_session_id_fk" FOREIGN KEY ("team_id","session_id") REFERENCES "public"."sessions"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_lap_id_fk" FOREIGN KEY ("team_id","lap_id") REFERENCES "public"."laps"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_vehicle_id_fk" FOREIGN KEY ("team_id","vehicle_id") REFERENCES "public"."vehicles"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "runs" ADD CONSTRAINT "runs_engine_id_fk" FOREIGN KEY ("team_id","engine_id") REFERENCES "public"."engines"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_driver_id_fk" FOREIGN KEY ("team_id","driver_id") REFERENCES "public"."drivers"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_vehicle_id_fk" FOREIGN KEY ("team_id","vehicle_id") REFERENCES "public"."vehicles"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_engine_id_fk" FOREIGN KEY ("team_id","engine_id") REFERENCES "public"."engines"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_layout_id_fk" FOREIGN KEY ("team_id","layout_id") REFERENCES "public"."layouts"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_setup_id_fk" FOREIGN KEY ("team_id","setup_id") REFERENCES "public"."setups"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_logger_id_fk" FOREIGN KEY ("team_id","logger_id") REFERENCES "public"."loggers"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_raw_key_fk" FOREIGN KEY ("team_id","raw_key") REFERENCES "public"."uploads"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setups" ADD CONSTRAINT "setups_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "setups" ADD CONSTRAINT "setups_vehicle_id_fk" FOREIGN KEY ("team_id","vehicle_id") REFERENCES "public"."vehicles"("team_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "uploads" ADD CONSTRAINT "uploads_team_id_teams_id_fk" FOREIGN KEY ("team_id") REFERENCES "public"."teams"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sign_ins_user" ON "sign_ins" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sign_ins_token" ON "sign_ins" USING btree ("token_hash");--> statement-breakpoint
CREATE INDEX "sign_ins_previous_token" ON "sign_ins" USING btree ("previous_token_hash");--> statement-breakpoint
CREATE INDEX "team_stamps_feed" ON "team_stamps" USING btree ("team_id","change_number");--> statement-breakpoint
CREATE INDEX "user_stamps_feed" ON "user_stamps" USING btree ("user_id","change_number");--> statement-breakpoint
CREATE INDEX "file_assets_storage_key" ON "file_assets" USING btree ("storage_key");--> statement-breakpoint
CREATE INDEX "loggers_last_driver_id" ON "loggers" USING btree ("last_driver_id");--> statement-breakpoint
CREATE INDEX "loggers_last_vehicle_id" ON "loggers" USING btree ("last_vehicle_id");--> statement-breakpoint
CREATE INDEX "loggers_last_engine_id" ON "loggers" USING btree ("last_engine_id");--> statement-breakpoint
CREATE INDEX "service_records_vehicle_id" ON "service_records" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "service_records_engine_id" ON "service_records" USING btree ("engine_id");--> statement-breakpoint
CREATE INDEX "memberships_user" ON "memberships" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "memberships_one_owner" ON "memberships" USING btree ("team_id") WHERE "memberships"."role" = 'owner';--> statement-breakpoint
CREATE INDEX "conditions_id" ON "conditions" USING btree ("id");--> statement-breakpoint
CREATE INDEX "lap_validities_id" ON "lap_validities" USING btree ("id");--> statement-breakpoint
CREATE INDEX "laps_session_id" ON "laps" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "laps_sample_key" ON "laps" USING btree ("sample_key");--> statement-breakpoint
CREATE INDEX "notes_session_id" ON "notes" USING btree ("session_id");--> statement-breakpoint
CREATE INDEX "notes_lap_id" ON "notes" USING btree ("lap_id");--> statement-breakpoint
CREATE INDEX "runs_vehicle_id" ON "runs" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "runs_engine_id" ON "runs" USING btree ("engine_id");--> statement-breakpoint
CREATE INDEX "sessions_driver_id" ON "sessions" USING btree ("driver_id");--> statement-breakpoint
CREATE INDEX "sessions_vehicle_id" ON "sessions" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "sessions_engine_id" ON "sessions" USING btree ("engine_id");--> statement-breakpoint
CREATE INDEX "sessions_layout_id" ON "sessions" USING btree ("layout_id");--> statement-breakpoint
CREATE INDEX "sessions_setup_id" ON "sessions" USING btree ("setup_id");--> statement-breakpoint
CREATE INDEX "sessions_logger_id" ON "sessions" USING btree ("logger_id");--> statement-breakpoint
CREATE INDEX "sessions_raw_key" ON "sessions" USING btree ("raw_key");--> statement-breakpoint
CREATE INDEX "setups_vehicle_id" ON "setups" USING btree ("vehicle_id");--> statement-breakpoint
CREATE INDEX "uploads_unclaimed" ON "uploads" USING btree ("uploaded_at") WHERE not "uploads"."claimed";