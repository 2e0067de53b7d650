import { gradeAnswer } from '@secantly/domain/questions/gradeAnswer.js';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { QuestionView } from '@/Components/Question/QuestionView';
import { AdaptersContext } from '@/hooks/useAdapters';

import {
  ANGLE_QUESTION,
  MCQ_QUESTION,
  removeAnswers,
  SECANT_QUESTION,
  SOLID_QUESTION,
} from '../fixtures/questions';
import { createTestAdapters } from '../support/createTestAdapters';
import { DIAL_LABEL, dragThroughAngles, performAction, tapAngle } from '../support/widgets';

const onAnswer = jest.fn();
let adapters;

beforeEach(() => {
  onAnswer.mockClear();
  adapters = createTestAdapters();
});

const createView = (question, props) => (
  <GestureHandlerRootView>
    <AdaptersContext value={adapters}>
      <QuestionView
        question={question}
        turnKey={0}
        answer={null}
        isRevealed={false}
        onAnswer={onAnswer}
        {...props}
      />
    </AdaptersContext>
  </GestureHandlerRootView>
);
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getSpokenValue = (name) => screen.getByRole('adjustable', { name }).props['aria-valuetext'];

describe('the unit circle', () => {
  it('submits the whole degree at which a drag ends', async () => {
    render(createView(ANGLE_QUESTION));
    await dragThroughAngles([10, 80, 149.7]);
    pressButton('Submit');
    expect(onAnswer.mock.calls).toEqual([[{ angleDegrees: 150 }]]);
  });

  it('moves the point to a tap', async () => {
    render(createView(ANGLE_QUESTION));
    await tapAngle(250);
    expect(screen.getByText('250°')).toBeOnTheScreen();
  });

  it('ticks at each multiple of 15 degrees that a drag reaches or passes', async () => {
    render(createView(ANGLE_QUESTION));
    await dragThroughAngles([5, 14, 15, 16, 29, 32, 31]);
    expect(adapters.haptics.calls).toEqual(['tick', 'tick']);
  });

  it('cannot be submitted before the point is placed', () => {
    render(createView(ANGLE_QUESTION));
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it.each([
    ['Turn 1 degree anticlockwise', '1°'],
    ['Turn 1 degree clockwise', '359°'],
  ])('has a button "%s", which gives %s', (name, expectedText) => {
    render(createView(ANGLE_QUESTION));
    pressButton(name);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('announces 359 degrees after one decrement from 0, and marks it correct for 0', () => {
    render(createView(ANGLE_QUESTION));
    performAction(DIAL_LABEL, 'decrement');
    expect(getSpokenValue(DIAL_LABEL)).toBe('359 degrees');
    pressButton('Submit');
    expect(gradeAnswer(ANGLE_QUESTION, onAnswer.mock.lastCall[0]).correct).toBe(true);
  });

  it('reaches every whole degree without dragging', () => {
    render(createView(ANGLE_QUESTION, { isAnswerEditable: true }));
    for (let count = 0; count < 360; count += 1) performAction(DIAL_LABEL, 'increment');
    expect(new Set(onAnswer.mock.calls.map(([answer]) => answer.angleDegrees)).size).toBe(360);
  });

  it('neither shows nor announces the angle when showsAngle is false', async () => {
    render(createView({ ...ANGLE_QUESTION, params: { showsAngle: false } }));
    await tapAngle(120);
    expect(screen.queryByText(/120/)).toBeNull();
    expect(getSpokenValue(DIAL_LABEL)).toBe('x −0.5, y 0.87');
  });

  it('starts again from 0 when the same question is asked again', async () => {
    render(createView(ANGLE_QUESTION));
    await tapAngle(120);
    screen.rerender(createView(ANGLE_QUESTION, { turnKey: 1 }));
    expect(getSpokenValue(DIAL_LABEL)).toBe('0 degrees');
  });

  it.each([
    [{ angleDegrees: 90 }, 'Unit circle. Correct answer: 0 degrees. Chosen: 90 degrees.'],
    [null, 'Unit circle. Correct answer: 0 degrees.'],
  ])('is revealed with the answer %j and no controls', (answer, name) => {
    render(createView(ANGLE_QUESTION, { answer, isRevealed: true }));
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('the secant', () => {
  const slideTo = (index) =>
    fireEvent(
      screen.getByTestId('step-slider', { includeHiddenElements: true }),
      'valueChange',
      index,
    );

  it('shows the gradient for the h that the slider selects', () => {
    render(createView(SECANT_QUESTION));
    slideTo(10);
    expect(screen.getByText('h = −1')).toBeOnTheScreen();
    expect(screen.getByText('Secant gradient 1')).toBeOnTheScreen();
  });

  it('steps over h = 0', () => {
    render(createView(SECANT_QUESTION));
    slideTo(22);
    expect(getSpokenValue('h')).toBe('0.001, secant gradient 2.001');
    performAction('h', 'decrement');
    expect(getSpokenValue('h')).toBe('−0.001, secant gradient 1.999');
  });

  it('stops at maxStep', () => {
    render(createView(SECANT_QUESTION));
    pressButton('Increase h');
    expect(screen.getByText('h = 2')).toBeOnTheScreen();
  });

  it('emits only the option that is selected at Submit', () => {
    render(createView(SECANT_QUESTION));
    pressButton('B: 1');
    pressButton('A: 2');
    pressButton('Submit');
    expect(onAnswer.mock.calls).toEqual([[{ optionId: 'correct' }]]);
  });

  it('shows the tangent only once revealed', () => {
    render(createView(SECANT_QUESTION));
    expect(screen.queryByText(/Tangent/)).toBeNull();
    screen.rerender(createView(SECANT_QUESTION, { isRevealed: true }));
    expect(screen.getByText('Tangent gradient 2')).toBeOnTheScreen();
  });
});

describe('the solid', () => {
  it('offers to scroll down to the options that a review has below the screen', () => {
    render(createView(SOLID_QUESTION, { isRevealed: true, showsAllOptions: true }));
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 400 } } });
    fireEvent(scrollView, 'contentSizeChange', 320, 800);
    expect(screen.getByRole('button', { name: 'Scroll down' })).toBeOnTheScreen();
  });

  it('is answered with one tap', () => {
    render(createView(SOLID_QUESTION));
    pressButton('B: 1');
    expect(onAnswer.mock.calls).toEqual([[{ optionId: 'distractor' }]]);
  });

  it("is sent to its page again after the WebView's process ends", () => {
    render(createView(SOLID_QUESTION));
    fireEvent(screen.getByLabelText('Solid of revolution'), 'renderProcessGone');
    expect(screen.getByLabelText('Solid of revolution').props.content).toMatchObject({
      solid: SOLID_QUESTION.params.solid,
      axisLabel: 'y = −1',
    });
  });
});

describe('with isAnswerEditable', () => {
  it('emits one angle for each drag, and has no Submit button', async () => {
    render(createView(removeAnswers(ANGLE_QUESTION), { isAnswerEditable: true }));
    await dragThroughAngles([10, 20, 30]);
    expect(onAnswer.mock.calls).toEqual([[{ angleDegrees: 30 }]]);
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });

  it('adjusts the saved angle', () => {
    const props = { isAnswerEditable: true, answer: { angleDegrees: 200 } };
    render(createView(removeAnswers(ANGLE_QUESTION), props));
    performAction(DIAL_LABEL, 'turnClockwise');
    expect(onAnswer.mock.calls).toEqual([[{ angleDegrees: 185 }]]);
  });

  it.each([MCQ_QUESTION, SECANT_QUESTION, SOLID_QUESTION])(
    'replaces the saved option of a $kind question with one tap',
    (question) => {
      const props = { isAnswerEditable: true, answer: { optionId: 'correct' } };
      render(createView(removeAnswers(question), props));
      expect(screen.getByRole('button', { name: 'A: 2. Selected' })).toBeOnTheScreen();
      pressButton('B: 1');
      expect(onAnswer.mock.calls).toEqual([[{ optionId: 'distractor' }]]);
    },
  );
});

describe('a change of kind', () => {
  it('loads each page once', () => {
    const questions = [MCQ_QUESTION, SOLID_QUESTION, ANGLE_QUESTION, SECANT_QUESTION];
    const onLoad = jest.fn();
    adapters.WebView = function CountingWebView({ accessibilityLabel }) {
      useEffect(() => {
        onLoad(accessibilityLabel);
      }, [accessibilityLabel]);
    };
    render(createView(MCQ_QUESTION));
    for (const question of [...questions, ...questions]) screen.rerender(createView(question));
    expect(onLoad.mock.calls.flat()).toEqual(['Question', 'Solid of revolution', 'Options']);
  });

  it('shows an update notice for an unknown kind, between questions that can be answered', () => {
    const questions = [MCQ_QUESTION, MCQ_QUESTION, { id: 'new', kind: 'matrix' }];
    questions.push(MCQ_QUESTION, MCQ_QUESTION);
    const onSkip = jest.fn();
    render(createView(MCQ_QUESTION));
    for (const [turnKey, question] of questions.entries()) {
      screen.rerender(createView(question, { turnKey, onSkip }));
      pressButton(question.kind === 'mcq' ? 'A: 2' : 'Skip');
    }
    expect(onAnswer).toHaveBeenCalledTimes(4);
    expect(onSkip).toHaveBeenCalledTimes(1);
  });
});
