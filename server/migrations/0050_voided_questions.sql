-- Up Migration
-- Recording attempts asks which of their questions are voided. Very few are.
CREATE INDEX ON questions (id) WHERE is_voided;
