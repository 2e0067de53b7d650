import {
  convertDraftToValues,
  convertValuesToFields,
  getExtendedDueAt,
} from '@/utils/assignmentForm';

function getTitleAsExam(title) {
  const values = convertDraftToValues({
    type: 'homework',
    title,
    selection: { conceptIds: ['chain-rule'] },
    concepts: [{ id: 'chain-rule', title: 'Chain rule' }],
  });
  return convertValuesToFields({ ...values, type: 'exam' }, new Date()).title;
}

it('updates a draft’s default title when its type changes', () => {
  expect(getTitleAsExam('Chain rule practice')).toBe('Chain rule exam');
});

it('keeps a draft’s custom title when its type changes', () => {
  expect(getTitleAsExam('Week 3')).toBe('Week 3');
});

it('suggests tomorrow at the same time of day for overdue homework', () => {
  const homework = { type: 'homework', dueAt: new Date(2027, 0, 11, 20).toISOString() };
  expect(getExtendedDueAt(homework, new Date(2027, 0, 14, 8, 37))).toEqual(
    new Date(2027, 0, 15, 20),
  );
});
