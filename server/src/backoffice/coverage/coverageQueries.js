import { queryRows } from '../../database/query.js';

export function selectLevelCounts(database) {
  return queryRows(
    database,
    `SELECT concept_id, level,
       count(*) FILTER (WHERE status = 'published' AND question_pool = 'practice') AS practice_count,
       count(*) FILTER (WHERE status = 'published' AND question_pool = 'exam') AS exam_count,
       count(*) FILTER (WHERE status = 'review' AND template_id IS NOT NULL) AS seed_review_count
     FROM questions GROUP BY concept_id, level`,
  );
}
