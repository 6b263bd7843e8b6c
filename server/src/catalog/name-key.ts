// Only Latin-style accents go: in Japanese or Hindi a mark makes another letter.
const ACCENTS = /[\u0300-\u036f]/g;
// Unicode counts some apostrophes (ʼ) as letters, and an emoji's selector as a mark.
const NOT_PART_OF_A_WORD = /[^\p{L}\p{M}\p{N}]|[\u02b9-\u02bf]|\p{VS}/u;

export const nameWords = (text: string) =>
  text
    .replace(/™/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENTS, '')
    .normalize('NFC')
    .split(NOT_PART_OF_A_WORD)
    .filter(Boolean);

/** A name without its case, accents, spaces and punctuation. Empty when it has no letter or digit. */
export const nameKey = (text: string) => nameWords(text).join('');
