-- The table is a cache. Unlogged, a write does not wait for a disk flush, and crash recovery
-- empties the table instead of restoring rows that may predate a refund.
ALTER TABLE "entitlements" SET UNLOGGED;
