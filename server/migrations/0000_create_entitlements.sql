CREATE TYPE "public"."product_type" AS ENUM('monthly', 'annual', 'lifetime');--> statement-breakpoint
CREATE TABLE "entitlements" (
	"purchase_hash" text PRIMARY KEY NOT NULL,
	"premium" boolean NOT NULL,
	"product_type" "product_type",
	"expires_at" timestamp with time zone,
	"checked_at" timestamp with time zone NOT NULL
);
