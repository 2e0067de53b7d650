import { isAngleQuestion } from '@secantly/domain/questions/questionKinds.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenFrame } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SegmentedControl } from '@/Components/Common/SegmentedControl';
import { MathView } from '@/Components/Question/MathView';
import { getStemContent } from '@/Components/Question/questionContent';
import { QuestionView } from '@/Components/Question/QuestionView';
import { QuestionPager } from '@/Components/Question/QuestionPager';
import { findMisconception } from '@/constants/misconceptions';
import { CONTENT_COLUMN, SCREEN_PADDING } from '@/theme/tokens';
import { formatCount } from '@/utils/formatText';

import { AngleNotes } from './AngleNotes';

const SEGMENTS = [
  { value: 'question', label: 'Answers' },
  { value: 'solution', label: 'Solution' },
];

function formatNote({ misconceptions, result }, misconceptionId) {
  const { label } = findMisconception(misconceptions, misconceptionId);
  const studentCount = result?.misconceptions.find(
    ({ id }) => id === misconceptionId,
  )?.studentCount;
  return studentCount ? `${label} · ${formatCount(studentCount, 'student')}` : label;
}

function annotateOptions(preview) {
  const options = preview.question.options.map((option) =>
    option.isCorrect ? option : { ...option, note: formatNote(preview, option.misconceptionId) },
  );
  return { ...preview.question, options };
}

function listAngleNotes(preview) {
  return preview.question.params.rules.map(
    ({ angleDegrees, misconceptionId }) =>
      `${angleDegrees}°: ${formatNote(preview, misconceptionId)}`,
  );
}

/**
 * A screen that pages through questions, with the correct answer and each distractor's misconception.
 * @param {{ question, concept, misconceptions, result? }[]} props.previews `result` is a QuestionResult
 * @param {(preview: object) => React.ReactNode} props.renderAction the control between the arrows
 */
export function QuestionPreview({ previews, initialQuestionId, renderAction, onBack }) {
  const [questionId, setQuestionId] = useState(initialQuestionId);
  const [segment, setSegment] = useState('question');
  const index = Math.max(
    0,
    previews.findIndex(({ question }) => question.id === questionId),
  );
  const preview = previews[index];
  const { question, concept } = preview;
  const showQuestion = (newIndex) => setQuestionId(previews[newIndex].question.id);

  return (
    <ScreenFrame
      header={
        <>
          <ScreenHeader
            caption={`Level ${question.level} · ${concept.title}`}
            title={`Question ${index + 1} of ${previews.length}`}
            onBack={onBack}
          />
          <SegmentedControl segments={SEGMENTS} value={segment} onChange={setSegment} />
        </>
      }
      footer={
        <>
          {isAngleQuestion(question) && segment === 'question' && (
            <AngleNotes notes={listAngleNotes(preview)} />
          )}
          <QuestionPager index={index} count={previews.length} onIndexChange={showQuestion}>
            {renderAction(preview)}
          </QuestionPager>
        </>
      }
    >
      {segment === 'question' ? (
        <QuestionView
          question={annotateOptions(preview)}
          turnKey={question.id}
          answer={null}
          isRevealed
          showsAllOptions
        />
      ) : (
        <View style={styles.solution}>
          <MathView
            label="Worked solution"
            fillsScreen
            scrollKey={question.id}
            stem={getStemContent(question)}
            solution={question.solution}
          />
        </View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  solution: { ...CONTENT_COLUMN, flex: 1, paddingHorizontal: SCREEN_PADDING },
});
