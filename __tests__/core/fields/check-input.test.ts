import * as v from 'valibot';
import {inQuery, wholeNumber} from '@vairolar/core/fields/common';
import {line} from '@vairolar/core/fields/text';
import {cleaned, problemsOf} from './checking';

const form = v.object({
  title: line(3, 60),
  unlisted: v.boolean(),
  schedule: v.object({count: wholeNumber(1, 52)}),
});

test('gives the cleaned value, without fields that nobody declared', () => {
  const input = {title: ' A  Torre ', unlisted: false, schedule: {count: 4}};
  expect(cleaned(form, {...input, isFounder: true})).toEqual({
    ...input,
    title: 'A Torre',
  });
});

test.each([
  [
    'pt',
    {
      title: 'Preencha este campo.',
      unlisted: 'Este valor não é válido.',
      'schedule.count': 'Use um número inteiro de 1 a 52.',
    },
  ],
  [
    'en',
    {
      title: 'Fill in this field.',
      unlisted: 'This value is not valid.',
      'schedule.count': 'Use a whole number from 1 to 52.',
    },
  ],
])('names every wrong field by its path, in %s', (language, problems) => {
  expect(
    problemsOf(form, {unlisted: 'sim', schedule: {count: 0}}, language),
  ).toEqual(problems);
});

test.each([
  [undefined, 'Fill in this field.'],
  [null, 'Fill in this field.'],
  ['mesa', 'This value is not valid.'],
])('refuses %j in place of a form', (input, message) => {
  expect(problemsOf(form, input)).toEqual({'': message});
});

test('reports at most fifty problems', () => {
  const problems = problemsOf(v.array(v.boolean()), Array(500).fill('x'));
  expect(Object.keys(problems)).toHaveLength(50);
});

describe('a number in a query', () => {
  const radius = inQuery(wholeNumber(0, 50));

  test.each([25, '25', ' 25 '])('%j is 25', input => {
    expect(cleaned(radius, input)).toBe(25);
  });

  test.each(['', ' ', 'perto', '51', 'Infinity'])(
    '%j is refused in Portuguese',
    input => {
      expect(problemsOf(radius, input, 'pt')['']).toMatch(
        /não é válido|de 0 a 50/,
      );
    },
  );
});
