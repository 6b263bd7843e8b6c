import type {City} from '@vairolar/core/api/finding/catalog';
import {allCities} from './cities';
import {nameKey, nameWords} from './name-key';
import {CITY_NICKNAMES, WELL_KNOWN_CITIES} from './well-known-cities';

const MAX_RESULTS = 20;
const SUGGESTIONS = 12;

const ABBREVIATIONS = new Map([
  ['s', 'sao'],
  ['sta', 'santa'],
  ['sto', 'santo'],
  ['cel', 'coronel'],
  ['gov', 'governador'],
  ['pres', 'presidente'],
]);

const label = (city: City) => `${city.name}/${city.state}`;

const entryFor = (city: City) => {
  const words = nameWords(city.name);
  const fame = WELL_KNOWN_CITIES.indexOf(label(city));
  return {
    city,
    key: words.join(''),
    state: nameKey(city.state),
    fromEachWord: words.map((_, index) => words.slice(index).join('')),
    nicknames: CITY_NICKNAMES[label(city)],
    order: fame === -1 ? WELL_KNOWN_CITIES.length : fame,
  };
};
type Entry = ReturnType<typeof entryFor>;

let searchIndex: Entry[] | undefined;

const entries = () =>
  (searchIndex ??= allCities()
    .map(entryFor)
    .sort((a, b) => a.order - b.order));

/** Four lists, best first: the whole name, its start, the start of a word, any part. */
const matchesOf = (key: string, among: Entry[]) => {
  const exact: City[] = [];
  const prefix: City[] = [];
  const wordPrefix: City[] = [];
  const substring: City[] = [];
  for (const entry of among) {
    const at = entry.key.indexOf(key);
    if (entry.key === key || entry.nicknames?.includes(key)) {
      exact.push(entry.city);
    } else if (at === 0) {
      prefix.push(entry.city);
    } else if (at > 0 && prefix.length < MAX_RESULTS) {
      const startsWord = entry.fromEachWord.some(rest => rest.startsWith(key));
      (startsWord ? wordPrefix : substring).push(entry.city);
    }
  }
  return [exact, prefix, wordPrefix, substring];
};

// The last word is left alone, as it may be only half typed.
const spelledOut = (words: string[]) =>
  words.map((word, at) =>
    at < words.length - 1 ? (ABBREVIATIONS.get(word) ?? word) : word,
  );

export const searchCities = (q: string): City[] => {
  const words = spelledOut(nameWords(q));
  if (words.length === 0) {
    return q.trim()
      ? []
      : entries()
          .slice(0, SUGGESTIONS)
          .map(entry => entry.city);
  }
  // The "pa" of "sao pa" may be Pará or half of "Paulo", so both readings are tried.
  const lastWord = words.at(-1) ?? '';
  const inState =
    words.length > 1
      ? matchesOf(
          words.slice(0, -1).join(''),
          entries().filter(entry => entry.state.startsWith(lastWord)),
        )
      : [];
  const found = matchesOf(words.join(''), entries()).flatMap((cities, rank) =>
    cities.concat(inState[rank] ?? []),
  );
  // "Aracatu BA" also spells Araçatuba, but a whole name with its state is the surer reading.
  const [exactInState = []] = inState;
  return [...new Set([...exactInState, ...found])].slice(0, MAX_RESULTS);
};
