CREATE EXTENSION IF NOT EXISTS btree_gist;
--> statement-breakpoint
CREATE TABLE "email_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"user_id" uuid,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "phone_codes" (
	"phone_hash" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"tries" integer DEFAULT 0 NOT NULL,
	"sent_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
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
	"notifications" jsonb DEFAULT '{"bookings":true,"preorders":true,"payments":true,"posts":true,"work":true,"mailOrSms":true}'::jsonb NOT NULL,
	"venue_id" uuid,
	"is_manager" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"consented_at" timestamp (3) with time zone,
	CONSTRAINT "users_phone_unique" UNIQUE("phone"),
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "bill_changes" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "bill_changes_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"bill_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"line" jsonb,
	"was" jsonb,
	"amount" bigint,
	"made_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "bill_lines" (
	"bill_id" uuid NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bill_lines_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"price" bigint NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "bill_lines_bill_id_id_pk" PRIMARY KEY("bill_id","id"),
	CONSTRAINT "bill_lines_not_negative" CHECK (price >= 0 and qty > 0)
);
--> statement-breakpoint
CREATE TABLE "bill_members" (
	"bill_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "bill_members_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"joined_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "bill_members_bill_id_user_id_pk" PRIMARY KEY("bill_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "bills" (
	"id" uuid PRIMARY KEY NOT NULL,
	"venue_id" uuid NOT NULL,
	"table" text NOT NULL,
	"state" text DEFAULT 'open' NOT NULL,
	"code" text,
	"token" text,
	"even_parts" integer,
	"written_off" bigint DEFAULT 0 NOT NULL,
	"request_hash" text,
	"created_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	CONSTRAINT "bills_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "claims" (
	"id" bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY (sequence name "claims_id_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"bill_id" uuid NOT NULL,
	"line_id" uuid,
	"user_id" uuid,
	"share_fraction" text NOT NULL,
	"payment_id" uuid,
	"settlement_id" uuid,
	CONSTRAINT "claims_held" CHECK (coalesce(user_id, payment_id, settlement_id) is not null),
	CONSTRAINT "claims_covered_once" CHECK (payment_id is null or settlement_id is null),
	CONSTRAINT "claims_exact" CHECK (share_fraction ~ '^[1-9][0-9]*(/[1-9][0-9]*)?$')
);
--> statement-breakpoint
CREATE TABLE "settlements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"bill_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"method" text NOT NULL,
	"amount" bigint NOT NULL,
	"user_id" uuid,
	"reduced_payment_ids" uuid[] DEFAULT '{}' NOT NULL,
	"request_hash" text,
	"made_by" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"undone_at" timestamp (3) with time zone,
	CONSTRAINT "settlements_positive" CHECK (amount > 0)
);
--> statement-breakpoint
CREATE TABLE "bookings" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"venue_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"party_size" smallint NOT NULL,
	"wishes" text DEFAULT '' NOT NULL,
	"state" text NOT NULL,
	"ended_by" text,
	"reason" text,
	"change" jsonb,
	"guest_name" text,
	"guest_phone" text,
	"remind_at" timestamp (3) with time zone,
	"coming" boolean DEFAULT false NOT NULL,
	"late_minutes" smallint,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "slot_watches" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"start_at" timestamp (3) with time zone NOT NULL,
	"party_size" smallint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "favourites" (
	"user_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "favourites_venue_id_user_id_pk" PRIMARY KEY("venue_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "inbox" (
	"user_id" uuid NOT NULL,
	"position" bigserial NOT NULL,
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"type" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"venue_id" uuid,
	"facts" jsonb NOT NULL,
	"read" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"send_out_at" timestamp (3) with time zone,
	CONSTRAINT "inbox_user_id_position_pk" PRIMARY KEY("user_id","position")
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "loyalty_balances" (
	"user_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"balance" integer NOT NULL,
	"held" integer DEFAULT 0 NOT NULL,
	"pending" integer DEFAULT 0 NOT NULL,
	"changed_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "loyalty_balances_user_id_venue_id_pk" PRIMARY KEY("user_id","venue_id"),
	CONSTRAINT "loyalty_balances_not_negative" CHECK (held >= 0 and pending >= 0)
);
--> statement-breakpoint
CREATE TABLE "loyalty_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "loyalty_entries_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"user_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"delta" integer NOT NULL,
	"reason" text NOT NULL,
	"payment_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "former_places" (
	"venue_id" uuid NOT NULL,
	"name" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	CONSTRAINT "former_places_venue_id_name_lat_lng_pk" PRIMARY KEY("venue_id","name","lat","lng")
);
--> statement-breakpoint
CREATE TABLE "menu_items" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"category" text NOT NULL,
	"category_position" integer DEFAULT 0 NOT NULL,
	"position" bigint GENERATED BY DEFAULT AS IDENTITY (sequence name "menu_items_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"name" text NOT NULL,
	"price" bigint NOT NULL,
	"available" boolean DEFAULT true NOT NULL,
	"description" text DEFAULT '' NOT NULL,
	"weight" text DEFAULT '' NOT NULL,
	"allergens" text[] DEFAULT '{}' NOT NULL,
	"alcohol" boolean DEFAULT false NOT NULL,
	"photo" jsonb
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"venue_id" uuid NOT NULL,
	"target_type" text NOT NULL,
	"target_id" uuid NOT NULL,
	"request_hash" text,
	"state" text NOT NULL,
	"failure_reason" text,
	"table" text,
	"lines" jsonb NOT NULL,
	"subtotal" bigint NOT NULL,
	"amount" bigint NOT NULL,
	"tip" bigint NOT NULL,
	"tip_staff_id" uuid,
	"points_used" integer NOT NULL,
	"points_earned" integer NOT NULL,
	"points_pending" boolean DEFAULT false NOT NULL,
	"method" text DEFAULT 'card' NOT NULL,
	"saves_card" boolean DEFAULT false NOT NULL,
	"charge" jsonb,
	"in_doubt" boolean DEFAULT false NOT NULL,
	"provider_ref" text,
	"provider_status" text,
	"confirmation_url" text,
	"check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"authorised_at" timestamp (3) with time zone,
	"captured_at" timestamp (3) with time zone,
	"failed_at" timestamp (3) with time zone,
	CONSTRAINT "payments_providerRef_unique" UNIQUE("provider_ref"),
	CONSTRAINT "payments_add_up" CHECK (subtotal = amount + 100 * points_used::bigint),
	CONSTRAINT "payments_not_negative" CHECK (least(amount, tip, points_used, points_earned) >= 0)
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"payment_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"amount" bigint NOT NULL,
	"cause" text NOT NULL,
	"reason" text,
	"made_by" uuid,
	"state" text NOT NULL,
	"attempt" integer DEFAULT 1 NOT NULL,
	"send_count" integer DEFAULT 0 NOT NULL,
	"first_sent_at" timestamp (3) with time zone,
	"provider_ref" text,
	"failure_reason" text,
	"check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"finished_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_paymentId_unique" UNIQUE("payment_id"),
	CONSTRAINT "refunds_providerRef_unique" UNIQUE("provider_ref")
);
--> statement-breakpoint
CREATE TABLE "saved_cards" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"provider_ref" text NOT NULL,
	"last4" text NOT NULL,
	"card_type" text NOT NULL,
	"saved_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "photos" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"small" "bytea" NOT NULL,
	"large" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "posts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"valid_until" date,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "preorder_numbers" (
	"venue_id" uuid NOT NULL,
	"day" date NOT NULL,
	"last" integer NOT NULL,
	CONSTRAINT "preorder_numbers_venue_id_day_pk" PRIMARY KEY("venue_id","day")
);
--> statement-breakpoint
CREATE TABLE "preorders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"venue_id" uuid NOT NULL,
	"state" text NOT NULL,
	"under_way" boolean GENERATED ALWAYS AS (state in ('pending_payment', 'paid', 'accepted', 'ready')) STORED NOT NULL,
	"number" integer,
	"lines" jsonb NOT NULL,
	"total" bigint NOT NULL,
	"pickup_at" timestamp (3) with time zone NOT NULL,
	"as_soon_as_possible" boolean DEFAULT false NOT NULL,
	"pickup_name" text NOT NULL,
	"note" text DEFAULT '' NOT NULL,
	"payment_id" uuid NOT NULL,
	"unpaid_since" timestamp (3) with time zone,
	"cancel_cause" text,
	"cancel_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "hidden_authors" (
	"user_id" uuid NOT NULL,
	"author_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "hidden_authors_user_id_author_id_pk" PRIMARY KEY("user_id","author_id")
);
--> statement-breakpoint
CREATE TABLE "review_reports" (
	"review_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"reason" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "review_reports_review_id_user_id_pk" PRIMARY KEY("review_id","user_id")
);
--> statement-breakpoint
CREATE TABLE "reviews" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"venue_id" uuid NOT NULL,
	"visit_ref" text NOT NULL,
	"stars" smallint NOT NULL,
	"text" text DEFAULT '' NOT NULL,
	"wish" text,
	"reply" text,
	"edited" boolean DEFAULT false NOT NULL,
	"removed" boolean DEFAULT false NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "star_counts" (
	"venue_id" uuid NOT NULL,
	"stars" smallint NOT NULL,
	"count" integer NOT NULL,
	CONSTRAINT "star_counts_venue_id_stars_pk" PRIMARY KEY("venue_id","stars")
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"venue_id" uuid,
	"proposal" jsonb,
	"venue_name" text NOT NULL,
	"comment" text NOT NULL,
	"state" text NOT NULL,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invitations" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"venue_id" uuid NOT NULL,
	"contact" text NOT NULL,
	"is_manager" boolean NOT NULL,
	"invited_by" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "unmanaged_venues" (
	"venue_id" uuid PRIMARY KEY NOT NULL,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "map_squares" (
	"level" integer NOT NULL,
	"x" integer NOT NULL,
	"y" integer NOT NULL,
	"count" integer NOT NULL,
	"lat_sum" double precision NOT NULL,
	"lng_sum" double precision NOT NULL,
	"south" double precision NOT NULL,
	"west" double precision NOT NULL,
	"north" double precision NOT NULL,
	"east" double precision NOT NULL,
	"sample_id" text collate "C" NOT NULL,
	CONSTRAINT "map_squares_level_x_y_pk" PRIMARY KEY("level","x","y")
);
--> statement-breakpoint
CREATE TABLE "venue_cuisines" (
	"venue_id" uuid NOT NULL,
	"term" text NOT NULL,
	"point" "point" NOT NULL,
	CONSTRAINT "venue_cuisines_venue_id_term_pk" PRIMARY KEY("venue_id","term")
);
--> statement-breakpoint
CREATE TABLE "venue_words" (
	"city" text collate "C" NOT NULL,
	"key" text collate "C" NOT NULL,
	"word" text collate "C" NOT NULL,
	CONSTRAINT "venue_words_city_key_word_pk" PRIMARY KEY("city","key","word")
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
	"rating_avg" numeric GENERATED ALWAYS AS (round(rating_sum::numeric / greatest(rating_count, 1), 2)) STORED NOT NULL,
	"promoted_until" timestamp (3) with time zone,
	"edited_fields" text[] DEFAULT '{}' NOT NULL,
	"point" "point" NOT NULL,
	"open_minutes" "int4multirange" NOT NULL,
	"search_terms" "tsvector" NOT NULL
);
--> statement-breakpoint
ALTER TABLE "email_links" ADD CONSTRAINT "email_links_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_changes" ADD CONSTRAINT "bill_changes_bill_id_bills_id_fk" FOREIGN KEY ("bill_id") REFERENCES "public"."bills"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_changes" ADD CONSTRAINT "bill_changes_made_by_users_id_fk" FOREIGN KEY ("made_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_lines" ADD CONSTRAINT "bill_lines_bill_id_bills_id_fk" FOREIGN KEY ("bill_id") REFERENCES "public"."bills"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_members" ADD CONSTRAINT "bill_members_bill_id_bills_id_fk" FOREIGN KEY ("bill_id") REFERENCES "public"."bills"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_members" ADD CONSTRAINT "bill_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bills" ADD CONSTRAINT "bills_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_bill_id_bills_id_fk" FOREIGN KEY ("bill_id") REFERENCES "public"."bills"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_settlement_id_settlements_id_fk" FOREIGN KEY ("settlement_id") REFERENCES "public"."settlements"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "claims" ADD CONSTRAINT "claims_line_fk" FOREIGN KEY ("bill_id","line_id") REFERENCES "public"."bill_lines"("bill_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_bill_id_bills_id_fk" FOREIGN KEY ("bill_id") REFERENCES "public"."bills"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "settlements" ADD CONSTRAINT "settlements_made_by_users_id_fk" FOREIGN KEY ("made_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bookings" ADD CONSTRAINT "bookings_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slot_watches" ADD CONSTRAINT "slot_watches_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "slot_watches" ADD CONSTRAINT "slot_watches_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "favourites" ADD CONSTRAINT "favourites_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox" ADD CONSTRAINT "inbox_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbox" ADD CONSTRAINT "inbox_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loyalty_balances" ADD CONSTRAINT "loyalty_balances_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loyalty_balances" ADD CONSTRAINT "loyalty_balances_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loyalty_entries" ADD CONSTRAINT "loyalty_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loyalty_entries" ADD CONSTRAINT "loyalty_entries_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "loyalty_entries" ADD CONSTRAINT "loyalty_entries_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "former_places" ADD CONSTRAINT "former_places_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "menu_items" ADD CONSTRAINT "menu_items_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_tip_staff_id_users_id_fk" FOREIGN KEY ("tip_staff_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_made_by_users_id_fk" FOREIGN KEY ("made_by") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_cards" ADD CONSTRAINT "saved_cards_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "photos" ADD CONSTRAINT "photos_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "posts" ADD CONSTRAINT "posts_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preorder_numbers" ADD CONSTRAINT "preorder_numbers_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preorders" ADD CONSTRAINT "preorders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preorders" ADD CONSTRAINT "preorders_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "preorders" ADD CONSTRAINT "preorders_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_authors" ADD CONSTRAINT "hidden_authors_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "hidden_authors" ADD CONSTRAINT "hidden_authors_author_id_users_id_fk" FOREIGN KEY ("author_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reports" ADD CONSTRAINT "review_reports_review_id_reviews_id_fk" FOREIGN KEY ("review_id") REFERENCES "public"."reviews"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "review_reports" ADD CONSTRAINT "review_reports_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "reviews" ADD CONSTRAINT "reviews_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "star_counts" ADD CONSTRAINT "star_counts_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invitations" ADD CONSTRAINT "invitations_invited_by_users_id_fk" FOREIGN KEY ("invited_by") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "unmanaged_venues" ADD CONSTRAINT "unmanaged_venues_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "venue_cuisines" ADD CONSTRAINT "venue_cuisines_venue_id_venues_id_fk" FOREIGN KEY ("venue_id") REFERENCES "public"."venues"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "email_links_email_index" ON "email_links" USING btree ("email");--> statement-breakpoint
CREATE INDEX "email_links_user_id_index" ON "email_links" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_venue_id_index" ON "users" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "users_visitors" ON "users" USING btree ("created_at") WHERE kind = 'visitor';--> statement-breakpoint
CREATE INDEX "bill_changes_bill_id_id_index" ON "bill_changes" USING btree ("bill_id","id");--> statement-breakpoint
CREATE INDEX "bill_changes_made_by_index" ON "bill_changes" USING btree ("made_by");--> statement-breakpoint
CREATE INDEX "bill_members_user_id_joined_at_bill_id_index" ON "bill_members" USING btree ("user_id","joined_at","bill_id");--> statement-breakpoint
CREATE UNIQUE INDEX "bills_venue_id_code_index" ON "bills" USING btree ("venue_id","code") WHERE code is not null;--> statement-breakpoint
CREATE INDEX "bills_venue_id_created_at_id_index" ON "bills" USING btree ("venue_id","created_at","id");--> statement-breakpoint
CREATE INDEX "bills_on_the_board" ON "bills" USING btree ("venue_id","created_at","id") WHERE state <> 'closed';--> statement-breakpoint
CREATE INDEX "bills_created_by_created_at_id_index" ON "bills" USING btree ("created_by","created_at","id");--> statement-breakpoint
CREATE INDEX "claims_bill_id_line_id_index" ON "claims" USING btree ("bill_id","line_id");--> statement-breakpoint
CREATE INDEX "claims_user_id_index" ON "claims" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "claims_payment_id_index" ON "claims" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "claims_settlement_id_index" ON "claims" USING btree ("settlement_id");--> statement-breakpoint
CREATE INDEX "settlements_bill_id_index" ON "settlements" USING btree ("bill_id");--> statement-breakpoint
CREATE INDEX "settlements_venue_id_created_at_index" ON "settlements" USING btree ("venue_id","created_at");--> statement-breakpoint
CREATE INDEX "settlements_user_id_index" ON "settlements" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "settlements_made_by_index" ON "settlements" USING btree ("made_by");--> statement-breakpoint
CREATE INDEX "bookings_venue_id_start_at_id_index" ON "bookings" USING btree ("venue_id","start_at","id");--> statement-breakpoint
CREATE INDEX "bookings_user_id_start_at_id_index" ON "bookings" USING btree ("user_id","start_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "bookings_one_active_index" ON "bookings" USING btree ("user_id","venue_id","start_at") WHERE state in ('requested', 'confirmed');--> statement-breakpoint
CREATE INDEX "bookings_waiting_index" ON "bookings" USING btree ("venue_id","start_at") WHERE (state = 'requested' or change is not null);--> statement-breakpoint
CREATE INDEX "bookings_remind_at_index" ON "bookings" USING btree ("remind_at") WHERE remind_at is not null;--> statement-breakpoint
CREATE INDEX "bookings_guest_phone_index" ON "bookings" USING btree ("guest_phone") WHERE guest_phone is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "slot_watches_user_id_venue_id_start_at_index" ON "slot_watches" USING btree ("user_id","venue_id","start_at");--> statement-breakpoint
CREATE INDEX "slot_watches_venue_id_index" ON "slot_watches" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "favourites_user_id_created_at_venue_id_index" ON "favourites" USING btree ("user_id","created_at","venue_id");--> statement-breakpoint
CREATE INDEX "inbox_unread" ON "inbox" USING btree ("user_id") WHERE not "inbox"."read";--> statement-breakpoint
CREATE INDEX "inbox_send_out_at_index" ON "inbox" USING btree ("send_out_at") WHERE "inbox"."send_out_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "inbox_post_once" ON "inbox" USING btree ("subject_id","user_id") WHERE "inbox"."type" = 'post_published';--> statement-breakpoint
CREATE INDEX "loyalty_entries_user_id_venue_id_position_index" ON "loyalty_entries" USING btree ("user_id","venue_id","position");--> statement-breakpoint
CREATE INDEX "loyalty_entries_payment_id_index" ON "loyalty_entries" USING btree ("payment_id");--> statement-breakpoint
CREATE INDEX "menu_items_venue_id_category_position_position_index" ON "menu_items" USING btree ("venue_id","category_position","position");--> statement-breakpoint
CREATE INDEX "payments_target_id_index" ON "payments" USING btree ("target_id");--> statement-breakpoint
CREATE INDEX "payments_user_id_created_at_id_index" ON "payments" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "payments_venue_id_captured_at_id_index" ON "payments" USING btree ("venue_id","captured_at","id");--> statement-breakpoint
CREATE INDEX "payments_tip_staff_id_index" ON "payments" USING btree ("tip_staff_id");--> statement-breakpoint
CREATE INDEX "payments_check_at_index" ON "payments" USING btree ("check_at") WHERE check_at is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_unresolved_per_payer" ON "payments" USING btree ("target_id","user_id") WHERE state in ('created', 'authorised');--> statement-breakpoint
CREATE INDEX "refunds_venue_id_created_at_index" ON "refunds" USING btree ("venue_id","created_at");--> statement-breakpoint
CREATE INDEX "refunds_made_by_index" ON "refunds" USING btree ("made_by");--> statement-breakpoint
CREATE INDEX "refunds_state_check_at_index" ON "refunds" USING btree ("state","check_at") WHERE state <> 'succeeded';--> statement-breakpoint
CREATE UNIQUE INDEX "saved_cards_user_id_card_type_last4_index" ON "saved_cards" USING btree ("user_id","card_type","last4");--> statement-breakpoint
CREATE INDEX "photos_venue_id_index" ON "photos" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "posts_venue_id_created_at_id_index" ON "posts" USING btree ("venue_id","created_at","id");--> statement-breakpoint
CREATE INDEX "posts_promotions_index" ON "posts" USING btree ("venue_id","ends_at") WHERE kind = 'promotion';--> statement-breakpoint
CREATE INDEX "preorders_user_id_under_way_created_at_id_index" ON "preorders" USING btree ("user_id","under_way","created_at","id");--> statement-breakpoint
CREATE INDEX "preorders_venue_id_under_way_pickup_at_id_index" ON "preorders" USING btree ("venue_id","under_way","pickup_at","id");--> statement-breakpoint
CREATE INDEX "preorders_pickup_at_index" ON "preorders" USING btree ("pickup_at") WHERE state = 'paid';--> statement-breakpoint
CREATE INDEX "preorders_unpaid_since_index" ON "preorders" USING btree ("unpaid_since") WHERE state = 'pending_payment';--> statement-breakpoint
CREATE INDEX "hidden_authors_author_id_index" ON "hidden_authors" USING btree ("author_id");--> statement-breakpoint
CREATE INDEX "review_reports_user_id_index" ON "review_reports" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "reviews_user_id_visit_ref_index" ON "reviews" USING btree ("user_id","visit_ref");--> statement-breakpoint
CREATE INDEX "reviews_venue_id_created_at_id_index" ON "reviews" USING btree ("venue_id","created_at","id");--> statement-breakpoint
CREATE INDEX "reviews_wishes_index" ON "reviews" USING btree ("venue_id","created_at","id") WHERE wish is not null;--> statement-breakpoint
CREATE INDEX "applications_user_id_index" ON "applications" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "applications_venue_id_index" ON "applications" USING btree ("venue_id");--> statement-breakpoint
CREATE INDEX "applications_state_index" ON "applications" USING btree ("state");--> statement-breakpoint
CREATE UNIQUE INDEX "invitations_venue_id_contact_index" ON "invitations" USING btree ("venue_id","contact");--> statement-breakpoint
CREATE INDEX "invitations_contact_index" ON "invitations" USING btree ("contact");--> statement-breakpoint
CREATE INDEX "invitations_invited_by_index" ON "invitations" USING btree ("invited_by");--> statement-breakpoint
CREATE INDEX "venue_cuisines_nearest" ON "venue_cuisines" USING gist ("term","point");--> statement-breakpoint
CREATE INDEX "venues_nearest" ON "venues" USING gist ("city","point");--> statement-breakpoint
CREATE INDEX "venues_nearest_staffed" ON "venues" USING gist ("city","point") WHERE has_staff;--> statement-breakpoint
CREATE INDEX "venues_nearest_promoted" ON "venues" USING gist ("city","point") WHERE promoted_until is not null;--> statement-breakpoint
CREATE INDEX "venues_best" ON "venues" USING btree ("city","rating_avg","rating_count");--> statement-breakpoint
CREATE INDEX "venues_partners" ON "venues" USING btree ("city","bonus_rate_pct","id") WHERE loyalty_partner;--> statement-breakpoint
CREATE INDEX "venues_cuisines" ON "venues" USING gin ("cuisines") WITH (fastupdate=off);--> statement-breakpoint
CREATE INDEX "venues_search" ON "venues" USING gin ("search_terms") WITH (fastupdate=off);