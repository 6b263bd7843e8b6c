import {checkInput} from '@vairolar/core/check-input';

export const cleaned = (schema, input) => {
  const result = checkInput(schema, input, 'en');
  if (!result.ok) {
    throw new Error(`Refused: ${JSON.stringify(result.fields)}`);
  }
  return result.value;
};

export const problemsOf = (schema, input, language = 'en') => {
  const result = checkInput(schema, input, language);
  return result.ok ? {} : result.fields;
};

export const expectRefusal = (schema, input, cause) => {
  expect(problemsOf(schema, input, 'pt')).toEqual({
    '': expect.stringMatching(cause.pt),
  });
  expect(problemsOf(schema, input, 'en')).toEqual({
    '': expect.stringMatching(cause.en),
  });
};
