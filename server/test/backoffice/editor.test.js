import { beforeAll, describe, expect, it } from 'vitest';

import { loadBank } from '../../content/loadBank.js';
import { checkFormFields } from '../../src/backoffice/editor/checkFormFields.js';
import { createFormFields } from '../../src/backoffice/editor/formFields.js';
import { parseFormFields, parseNumber } from '../../src/backoffice/editor/parseFormFields.js';
import { createWidgetFigure } from '../../src/backoffice/questions/createWidgetFigure.js';
import {
  COMPLETE_FIELDS,
  saveNewDraft,
  signInReviewer,
  submitNewQuestion,
} from '../support/backofficeClient.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let author;

beforeAll(async () => {
  author = await signInReviewer(server);
});

const readFieldError = (html, field) => html.match(`data-error-for="${field}">([^<]*)`)[1];

describe('saving a draft', () => {
  it('keeps an incomplete draft as typed, with the fields of another kind', async () => {
    const { html } = await saveNewDraft(author, { stem: 'Half $\\fra', 'params.secant.x': 'two' });
    expect(html).toContain('>Half $&#92;fra</textarea>');
    expect(html).toContain('value="two"');
  });

  it('keeps the typed text on the page when no concept is chosen', async () => {
    const page = await saveNewDraft(author, { conceptId: '', stem: 'Typed text' });
    expect(page).toMatchObject({
      status: 422,
      html: expect.stringContaining('Typed text</textarea>'),
    });
  });

  it('overwrites nothing when two reviewers save the same version', async () => {
    const { questionId } = await saveNewDraft(author);
    const save = (stem) =>
      author.post(`/questions/${questionId}/edit`, { ...COMPLETE_FIELDS, version: 1, stem });
    await save('First change');

    const page = await save('Second change');

    expect(page).toMatchObject({ status: 409, html: expect.stringContaining('Second change') });
    expect((await author.get(`/questions/${questionId}/edit`)).html).toContain('First change');
  });

  it('deletes a draft', async () => {
    const { questionId } = await saveNewDraft(author);
    await author.post(`/questions/${questionId}/delete`, { version: 1 });
    expect((await author.get(`/questions/${questionId}`)).status).toBe(404);
  });
});

describe('sending a draft for review', () => {
  it.each([
    [
      { 'options.1.misconceptionId': '' },
      'options.1.misconceptionId',
      'Option B misconception is required',
    ],
    [
      { 'options.1.misconceptionId': 'x' },
      'options.1.misconceptionId',
      'not a known misconception',
    ],
    [{ stem: '$\\frac{1}$' }, 'stem', 'Question has invalid LaTeX'],
    [{ stem: '$\\sqrt{x$' }, 'stem', 'Question has a { without its closing }'],
    [{ correctIndex: '' }, 'options', 'exactly 1 correct option'],
    [{ 'params.figure': '{' }, 'params.figure', 'must be valid JSON'],
    [{ kind: 'secant' }, 'params.secant.curve', 'needs at least one term'],
    [{ kind: 'solid' }, 'params.solid.range', 'must be two numbers'],
    [{ kind: 'solid', 'params.solid.sliceAt': 'x' }, 'params.solid.sliceAt', 'must be a number'],
    [
      {
        kind: 'unit_circle',
        tolerance: '2',
        'correctAnswer.angleDegrees': '30',
        'params.rules.2.angleDegrees': '60',
      },
      'params.rules.2.misconceptionId',
      'Wrong angle 3 misconception is required',
    ],
  ])('keeps %j a draft and points at %s', async (overrides, field, message) => {
    const page = await submitNewQuestion(author, overrides);
    expect(page.path).toMatch('/edit');
    expect(readFieldError(page.html, field)).toContain(message);
  });

  it('lists the problems in the order of their fields', () => {
    const fields = { ...COMPLETE_FIELDS, stem: '$\\frac{1}$', solution: '', correctIndex: '' };
    const knownIds = { conceptIds: new Set(['chain-rule']), misconceptionIds: new Set() };
    const sections = checkFormFields(fields, knownIds).map(({ field }) => field.split('.')[0]);
    expect([...new Set(sections)]).toEqual(['stem', 'options', 'solution']);
  });

  it('puts a complete question in review', async () => {
    expect((await submitNewQuestion(author)).html).toContain('Waiting for another reviewer');
  });
});

describe('the editor’s fields', () => {
  let bank;
  beforeAll(async () => {
    bank = await loadBank(['unit-circle', 'limits-and-rates', 'volumes-and-arc-length']);
  });

  it('hold seed questions of all four kinds without loss', () => {
    const getContent = ({ kind, stem, solution, params, tolerance, options }) =>
      JSON.parse(
        JSON.stringify({
          ...{ kind, stem, solution, params, tolerance },
          options: options.map(({ id, ...option }) => option),
        }),
      );
    const copies = bank.questions.map((question) => parseFormFields(createFormFields(question)));
    expect(new Set(copies.map(({ kind }) => kind)).size).toBe(4);
    expect(copies.map(getContent)).toEqual(bank.questions.map(getContent));
  });

  it('keep a solid’s sliceAt', () => {
    const question = bank.questions.find(({ kind }) => kind === 'solid');
    const solid = { ...question.params.solid, sliceAt: 0.5 };
    const fields = createFormFields({ ...question, params: { solid } });
    expect(parseFormFields(fields).params.solid.sliceAt).toBe(0.5);
  });

  it('accept each seed widget’s still drawing as a figure', () => {
    const knownIds = {
      conceptIds: new Set(bank.concepts.map(({ id }) => id)),
      misconceptionIds: new Set(),
    };
    const problems = bank.questions
      .filter(({ kind }) => kind !== 'mcq')
      .map((question) => ({
        ...question,
        params: { ...question.params, figure: createWidgetFigure(question) },
      }))
      .flatMap((question) => checkFormFields(createFormFields(question), knownIds));
    expect(problems.filter(({ field }) => field === 'params.figure')).toEqual([]);
  });

  it.each([
    ['-1.5', -1.5],
    ['2/3', 2 / 3],
    ['3 pi / 2', 1.5 * Math.PI],
    ['1,5', NaN],
    ['-', NaN],
  ])('read the number %j as %d', (text, expected) => {
    expect(parseNumber(text)).toBe(expected);
  });
});
