import { CURVE_TERM_TYPES } from '@secantly/domain/questions/curves.js';

import { listChapters } from '../coverage/coverageService.js';
import { selectChapterMisconceptions } from '../misconceptions/misconceptionQueries.js';
import { createQuestionView } from '../questions/createQuestionView.js';
import { checkFormFields } from './checkFormFields.js';
import { selectKnownIds } from './draftQueries.js';
import { listSelectedMisconceptionIds, OPTION_INDEXES, ROW_INDEXES } from './formFields.js';
import { parseFormFields } from './parseFormFields.js';

/** Returns what the live preview shows for `fields`. */
export async function loadPreview({ pool }, fields, { isCorrection }) {
  const [knownIds, misconceptions] = await Promise.all([
    selectKnownIds(pool, [fields]),
    selectChapterMisconceptions(pool, fields.conceptId, listSelectedMisconceptionIds(fields)),
  ]);
  return {
    misconceptions,
    view: createQuestionView(parseFormFields(fields), misconceptions),
    checks: checkFormFields(fields, knownIds, { isCorrection }),
  };
}

/** @param [draft] the stored draft that `fields` will be saved to */
export async function loadEditorPage(context, bankCache, { fields, draft }) {
  return {
    ...(await loadPreview(context, fields, { isCorrection: Boolean(draft?.originalId) })),
    chapters: await listChapters(context, bankCache),
    draft,
    fields,
    optionIndexes: OPTION_INDEXES,
    rowIndexes: ROW_INDEXES,
    termTypes: CURVE_TERM_TYPES,
  };
}
