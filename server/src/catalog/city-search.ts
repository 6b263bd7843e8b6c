import type {City} from '@vairolar/core/api/catalog';
import {allCities} from './cities';
import {nameKey, nameWords} from './name-key';
import {CITY_NICKNAMES, WELL_KNOWN_CITIES} from './well-known-cities';

const MAX_RESULTS = 20;
const SUGGESTIONS = 12;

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

let index: Entry[] | undefined;

const entries = () =>
  (index ??= allCities()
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

export const searchCities = (q: string): City[] => {
  const words = nameWords(q);
  if (words.length === 0) {
    return q.trim()
      ? []
      : entries()
          .slice(0, SUGGESTIONS)
          .map(entry => entry.city);
  }
  // The "pa" of "sao pa" may be Pará or half of "Paulo", so both readings are tried.
  const lastWord = words.at(-1);
  const inState =
    words.length > 1
      ? matchesOf(
          words.slice(0, -1).join(''),
          entries().filter(entry => entry.state === lastWord),
        )
      : [];
  const found = matchesOf(words.join(''), entries()).flatMap((cities, rank) =>
    cities.concat(inState[rank] ?? []),
  );
  return [...new Set(found)].slice(0, MAX_RESULTS);
};
