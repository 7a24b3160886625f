ALTER TABLE "refunds" ADD COLUMN "send_count" integer DEFAULT 0 NOT NULL;--> statement-breakpoint
ALTER TABLE "refunds" ADD COLUMN "first_sent_at" timestamp (3) with time zone;