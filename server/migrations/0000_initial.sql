CREATE TABLE "sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"last_used_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"kind" text DEFAULT 'person' NOT NULL,
	"display_name" text DEFAULT '' NOT NULL,
	"phone" text,
	"email" text,
	"city" text DEFAULT 'moscow' NOT NULL,
	"language" text DEFAULT 'ru' NOT NULL,
	"venue_id" uuid,
	"is_manager" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "venues" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"cuisines" text[] DEFAULT '{}' NOT NULL,
	"city" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"time_zone" text NOT NULL,
	"phone" text,
	"description" text DEFAULT '' NOT NULL,
	"average_bill" bigint,
	"photos" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"hours" jsonb,
	"closed_dates" date[] DEFAULT '{}' NOT NULL,
	"has_staff" boolean DEFAULT false NOT NULL,
	"bookings_paused" boolean DEFAULT false NOT NULL,
	"seats" integer,
	"visit_minutes" integer DEFAULT 120 NOT NULL,
	"auto_confirm" boolean DEFAULT false NOT NULL,
	"accepts_preorder" boolean DEFAULT false NOT NULL,
	"preorders_paused" boolean DEFAULT false NOT NULL,
	"prep_minutes" integer DEFAULT 20 NOT NULL,
	"loyalty_partner" boolean DEFAULT false NOT NULL,
	"bonus_rate_pct" numeric(5, 2) DEFAULT 0 NOT NULL,
	"max_points_pct" numeric(5, 2) DEFAULT 30 NOT NULL,
	"vat_code" integer DEFAULT 1 NOT NULL,
	"rating_sum" integer DEFAULT 0 NOT NULL,
	"rating_count" integer DEFAULT 0 NOT NULL,
	"promoted_until" timestamp (3) with time zone,
	"edited_fields" text[] DEFAULT '{}' NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_venue_id_index" ON "users" USING btree ("venue_id");