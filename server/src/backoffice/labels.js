import { REPORT_REASON_LABELS } from '@secantly/domain/questions/questionReports.js';

/** The words that templates show for stored values. */
export const LABELS = {
  actions: {
    created: 'started the draft',
    edited: 'edited the draft',
    submitted: 'sent it for review',
    returned: 'returned it to draft',
    approved: 'approved it',
    retired: 'retired it',
    voided: 'dropped it from scores, because its answer was wrong',
  },
  curricula: { AA_SL: 'AA SL', AA_HL: 'AA HL only', BC: 'Calculus BC' },
  kinds: {
    mcq: 'Multiple choice',
    unit_circle: 'Unit circle',
    secant: 'Secant',
    solid: 'Solid of revolution',
  },
  levels: { 1: 'Level 1', 2: 'Level 2', 3: 'Level 3', 4: 'Level 4', 5: 'Level 5' },
  pools: { practice: 'Practice and homework', exam: 'Exams only' },
  reasons: REPORT_REASON_LABELS,
  sources: { mine: 'Me', others: 'Another teacher', teachers: 'Any teacher', seed: 'Starter bank' },
  statuses: { draft: 'Draft', review: 'In review', published: 'Published', retired: 'Retired' },
};

/** The confirmation that a redirect names in its `notice` parameter. */
export const NOTICES = new Map([
  ['approved', 'Approved and published. Phones will refresh the chapter.'],
  ['deleted', 'Draft deleted.'],
  ['dismissed', 'Reports dismissed.'],
  ['imported', 'Imported as drafts. Send them for review when they are ready.'],
  ['importedToReview', 'Imported and sent for review. Another reviewer can now approve them.'],
  ['retired', 'Retired. Students will no longer be given this question.'],
  ['returned', 'Returned to draft.'],
  ['saved', 'Saved.'],
  ['submitted', 'Sent for review. Another reviewer can now approve it.'],
]);
