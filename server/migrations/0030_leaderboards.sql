-- Up Migration
-- A copy of the student's school, so that a school's board is one index range. It is null for a
-- student who has no school or has left the leaderboards.
ALTER TABLE weekly_points ADD COLUMN school_id uuid REFERENCES schools;
CREATE INDEX ON weekly_points (school_id, week_start, points DESC, user_id)
  WHERE school_id IS NOT NULL;

-- A school's totals for a week are the sums of its rows here. A single row may be negative.
CREATE TABLE school_point_subtotals (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  week_start date NOT NULL,
  school_id uuid NOT NULL REFERENCES schools ON DELETE CASCADE,
  points integer NOT NULL,
  student_count integer NOT NULL
) WITH (fillfactor = 70);
CREATE INDEX ON school_point_subtotals (week_start, school_id);

-- Updates a row that no other transaction has locked, or inserts one. Writers therefore do not
-- wait for each other, and a school has only as many rows as it has had concurrent writers.
CREATE FUNCTION add_school_subtotal(entry weekly_points, multiplier integer) RETURNS void
LANGUAGE plpgsql AS $$
BEGIN
  IF entry.school_id IS NULL THEN RETURN; END IF;
  UPDATE school_point_subtotals
  SET points = points + multiplier * entry.points, student_count = student_count + multiplier
  WHERE id = (
    SELECT id FROM school_point_subtotals
    WHERE week_start = entry.week_start AND school_id = entry.school_id
    LIMIT 1 FOR UPDATE SKIP LOCKED
  );
  IF NOT FOUND THEN
    INSERT INTO school_point_subtotals (week_start, school_id, points, student_count)
    VALUES (entry.week_start, entry.school_id, multiplier * entry.points, multiplier);
  END IF;
END $$;

CREATE FUNCTION update_school_subtotals() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP <> 'INSERT' THEN PERFORM add_school_subtotal(OLD, -1); END IF;
  IF TG_OP <> 'DELETE' THEN PERFORM add_school_subtotal(NEW, 1); END IF;
  RETURN NULL;
END $$;

-- An attempt without points updates no row, so only a week's first attempt and a level-up fire it.
CREATE TRIGGER update_school_subtotals AFTER INSERT OR UPDATE OR DELETE ON weekly_points
  FOR EACH ROW EXECUTE FUNCTION update_school_subtotals();

CREATE FUNCTION copy_school_from_user() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  NEW.school_id := (SELECT school_id FROM users WHERE id = NEW.user_id AND is_on_leaderboards);
  RETURN NEW;
END $$;

CREATE TRIGGER copy_school_from_user BEFORE INSERT ON weekly_points
  FOR EACH ROW EXECUTE FUNCTION copy_school_from_user();

CREATE FUNCTION copy_school_to_weekly_points() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- Waits for attempts in progress, which could otherwise insert a row with the previous school.
  PERFORM FROM energy_ledgers WHERE user_id = NEW.id FOR UPDATE;
  UPDATE weekly_points SET school_id = CASE WHEN NEW.is_on_leaderboards THEN NEW.school_id END
  WHERE user_id = NEW.id;
  RETURN NULL;
END $$;

CREATE TRIGGER copy_school_to_weekly_points AFTER UPDATE OF school_id, is_on_leaderboards ON users
  FOR EACH ROW
  WHEN ((OLD.school_id, OLD.is_on_leaderboards) IS DISTINCT FROM (NEW.school_id, NEW.is_on_leaderboards))
  EXECUTE FUNCTION copy_school_to_weekly_points();

UPDATE weekly_points SET school_id = users.school_id
FROM users WHERE users.id = user_id AND is_on_leaderboards;
