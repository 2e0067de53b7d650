import { convertDraftToValues, convertValuesToFields } from '@/utils/assignmentForm';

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
