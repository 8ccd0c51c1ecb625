CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only: record a correction instead', TG_TABLE_NAME;
END $$;
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger_postings
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
--> statement-breakpoint
-- Room on each page lets a balance change without touching the index.
ALTER TABLE ledger_accounts SET (fillfactor = 70);
--> statement-breakpoint
-- A connection parses a domain's check once. A table's is parsed for each posting, under its locks.
CREATE DOMAIN posted_amount AS bigint CONSTRAINT amount_positive CHECK (VALUE > 0);
--> statement-breakpoint
CREATE DOMAIN remaining_balance AS bigint CONSTRAINT no_overdraft CHECK (VALUE >= 0);
--> statement-breakpoint
ALTER TABLE ledger_postings
  ALTER amount TYPE posted_amount, ALTER from_balance TYPE remaining_balance;
