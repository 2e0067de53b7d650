-- Up Migration

-- Converting every stem to lower case was most of the time of a search.
ALTER TABLE questions ADD COLUMN search_stem text GENERATED ALWAYS AS (lower(stem)) STORED;

-- The review queue lists teachers' questions, which are few among the seed questions.
CREATE INDEX ON questions (status) WHERE template_id IS NULL;
