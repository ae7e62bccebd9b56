-- People are paid from these tables, so the database itself keeps their history.
CREATE FUNCTION refuse_write() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is not allowed on table %', TG_OP, TG_TABLE_NAME;
END
$$;
--> statement-breakpoint
CREATE TRIGGER audit_entries_append_only
  BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_write();
--> statement-breakpoint
CREATE TRIGGER clock_events_immutable
  BEFORE UPDATE OF id, member_id, type, at, timezone, source OR DELETE OR TRUNCATE ON clock_events
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_write();
