import fc from 'fast-check';
import {checkInput} from '@vairolar/core/check-input';
import {line, paragraphs} from '@vairolar/core/fields/text';
import {cleaned, expectRefusal} from './checking';

const empty = {pt: /vazio/, en: /empty/};
const control = {pt: /caractere de controle/, en: /control character/};
const over30 = {pt: /no máximo 30/, en: /at most 30/};

describe('a line of 2 to 30 characters, such as a display name', () => {
  const name = line(2, 30);

  test.each([
    ['  Zé  ', 'Zé'],
    ['Joa\u0303o', 'João'],
    ['Ana \u00a0\t Luíza\n', 'Ana Luíza'],
    ['\u202aMestre Kael\u202c', 'Mestre Kael'],
    ['Con\u00adceição', 'Conceição'],
    ['Bia 🧙‍♀️', 'Bia 🧙‍♀️'],
    ['美咲', '美咲'],
    ['🎲'.repeat(30), '🎲'.repeat(30)],
    ['e\u0301'.repeat(30), 'é'.repeat(30)],
  ])('%j means %s', (typed, text) => {
    expect(cleaned(name, typed)).toBe(text);
  });

  test.each([
    ['', empty],
    ['   ', empty],
    ['\u200b\u200b', empty],
    ['\u3164\u3164', empty],
    ['\u2800 \u200d', empty],
    ['Z', {pt: /pelo menos 2/, en: /at least 2/}],
    ['🎲'.repeat(31), over30],
    ['Ana\u0000', control],
    ['Ana\u001b', control],
    ['Ana\ud83c', control],
  ])('%j is refused with its cause', (typed, cause) => {
    expectRefusal(name, typed, cause);
  });

  test('a huge paste is refused before any cleaning', () => {
    expectRefusal(name, `Ana${' '.repeat(100_000)}`, over30);
  });
});

describe('paragraphs', () => {
  test('keep their line breaks, whichever system wrote them', () => {
    expect(cleaned(paragraphs(0, 50), ' Um\r\n\r\nDois\rTrês\n')).toBe(
      'Um\n\nDois\nTrês',
    );
  });

  test('may be blank when they are optional', () => {
    expect(cleaned(paragraphs(0, 50), ' \n ')).toBe('');
  });

  test('count an emoji as one character', () => {
    const dragons = '🐉'.repeat(2000);
    expect(cleaned(paragraphs(1, 2000), dragons)).toBe(dragons);
    expectRefusal(paragraphs(1, 2000), `${dragons}!`, {
      pt: /no máximo 2000/,
      en: /at most 2000/,
    });
  });
});

test.each([
  ['a line', line(0, 60)],
  ['paragraphs', paragraphs(0, 60)],
])('the server leaves %s as the form cleaned it', (_, schema) => {
  const unit = fc.constantFrom(...'aÉ🎲 \t\r\n\u00a0\u0301\u200b\u200d\ufeff');
  fc.assert(
    fc.property(fc.string({unit}), typed => {
      const value = cleaned(schema, typed);
      expect(checkInput(schema, value, 'pt')).toEqual({ok: true, value});
    }),
    {seed: 20, numRuns: 500},
  );
});
