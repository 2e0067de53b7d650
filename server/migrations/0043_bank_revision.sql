-- Up Migration

-- One row: the last transaction that changed a concept, a question or a misconception.
-- The back office's cache is keyed by it.
CREATE TABLE bank_revision (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  transaction_id xid8 NOT NULL
);
INSERT INTO bank_revision (transaction_id) VALUES (pg_current_xact_id());

CREATE FUNCTION update_bank_revision() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE bank_revision SET transaction_id = pg_current_xact_id()
  WHERE transaction_id <> pg_current_xact_id();
  RETURN NULL;
END
$$;

-- Deferred, so that the row's lock is the last that a transaction takes and cannot cause a deadlock.
CREATE CONSTRAINT TRIGGER update_bank_revision AFTER INSERT OR UPDATE OR DELETE ON concepts
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_bank_revision();
CREATE CONSTRAINT TRIGGER update_bank_revision AFTER INSERT OR UPDATE OR DELETE ON questions
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_bank_revision();
CREATE CONSTRAINT TRIGGER update_bank_revision AFTER INSERT OR UPDATE OR DELETE ON misconceptions
  DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION update_bank_revision();
