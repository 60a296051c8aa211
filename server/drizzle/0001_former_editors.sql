ALTER TABLE "records" ADD COLUMN "former_editor_ids" uuid[] DEFAULT '{}' NOT NULL;--> statement-breakpoint
CREATE INDEX "records_former_editors_index" ON "records" USING gin ("former_editor_ids") WHERE "records"."former_editor_ids" <> '{}';--> statement-breakpoint
-- Earlier assignees were not recorded, so any other member may hold a copy of a team's record.
UPDATE "records"
SET "former_editor_ids" = array(
  SELECT "id" FROM "users" WHERE "team_id" = "records"."team_id" AND "id" <> "records"."owner_id"
)
WHERE "team_id" IS NOT NULL;
