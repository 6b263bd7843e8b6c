import * as v from 'valibot';
import {problem} from '../language';

// Direction marks and zero-width spaces ride along when text is pasted from a messenger.
const INVISIBLE =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;
// With the u flag, only a surrogate that has lost its pair matches that range.
const UNPRINTABLE = /[^\t\n\u0020-\u007e\u00a0-\ud7ff\ue000-\u{10ffff}]/u;
// Fillers and joiners draw nothing by themselves, and players use them to go nameless.
const BLANK = /^[\s\ufe0f\u115f\u1160\u2800\u3164\uffa0\u200c\u200d]*$/;

export const tidy = (typed: string) => typed.replace(INVISIBLE, '').trim();

const sizedText = (
  min: number,
  max: number,
  clean: (text: string) => string,
) => {
  const tooLong = problem(
    `Use no máximo ${max} caracteres.`,
    `Use at most ${max} characters.`,
  );
  return v.pipe(
    v.string(),
    // Composing a long run of accents takes quadratic time, so a huge paste stops here.
    v.check(typed => typed.length <= 3 * max + 200, tooLong),
    v.transform(typed => clean(tidy(typed).normalize('NFC'))),
    v.check(
      text => !UNPRINTABLE.test(text),
      problem(
        'O texto tem um caractere de controle. Apague e digite de novo.',
        'The text has a control character. Delete it and type again.',
      ),
    ),
    v.check(
      text => min === 0 || !BLANK.test(text),
      problem(
        'Este campo não pode ficar vazio.',
        'This field cannot be empty.',
      ),
    ),
    v.minCodePoints(
      min,
      problem(
        `Use pelo menos ${min} caracteres.`,
        `Use at least ${min} characters.`,
      ),
    ),
    v.maxCodePoints(max, tooLong),
  );
};

export const line = (min: number, max: number) =>
  sizedText(min, max, text => text.replace(/\s+/g, ' '));

export const paragraphs = (min: number, max: number) =>
  sizedText(min, max, text => text.replace(/\r\n?/g, '\n'));
