CREATE TABLE "name_suffixes" (
	"user_id" uuid NOT NULL,
	"suffix" text NOT NULL
);
--> statement-breakpoint
ALTER TABLE "name_suffixes" ADD CONSTRAINT "name_suffixes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "name_suffixes_user_id_index" ON "name_suffixes" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "name_suffixes_search_index" ON "name_suffixes" USING btree (suffix COLLATE "C","user_id");--> statement-breakpoint
UPDATE "profiles" SET "search_name" = translate(replace("search_name", 'ß', 'ss'), '‘’`', '''''''');--> statement-breakpoint
INSERT INTO "name_suffixes" ("user_id", "suffix")
SELECT "user_id", substr("search_name", generate_series(2, length("search_name"))) FROM "profiles";
