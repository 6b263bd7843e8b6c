import {nameKey} from './name-key';

const withEndings = (names: string[], endings: string[]) =>
  names.flatMap(name => ['', ...endings].map(ending => name + ending));

const FIFTH_EDITION = [
  '5',
  '5e',
  '5ed',
  '5a',
  '5aed',
  '5aedicao',
  '5edicao',
  'quintaedicao',
  '5th',
  '5thedition',
];

/**
 * What people call each seeded system, folded by `nameKey`. An edition that is
 * played as a game of its own, such as D&D 3.5 or Tormenta RPG, is left out.
 */
const NICKNAMES: Record<string, string[]> = {
  dd5e: withEndings(
    [
      'dd',
      'dnd',
      'ded',
      'dandd',
      'dungeonsdragons',
      'dungeonsanddragons',
      'dungeonsedragons',
      'dungeonsndragons',
    ],
    FIFTH_EDITION,
  ),
  tormenta20: [
    't20',
    'tormenta',
    'tormentavinte',
    'tormenta20jogodoano',
    't20jda',
  ],
  ordemparanormal: ['ordem', 'ordemparanormalrpg', 'op', 'oprpg'],
  callofcthulhu: withEndings(
    [
      'callofcthulhu',
      'callofcthulu',
      'chamadodecthulhu',
      'chamadodecthulu',
      'ochamadodecthulhu',
      'cthulhu',
      'cthulu',
      'coc',
    ],
    ['7', '7e', '7ed', '7aedicao'],
  ),
  pathfinder: withEndings(
    ['pathfinder', 'pf'],
    ['2', '2e', '2ed', '2aedicao', 'rpg'],
  ),
  vampirethemasquerade: [
    'v5',
    ...withEndings(
      [
        'vampirethemasquerade',
        'vampiremasquerade',
        'vampiroamascara',
        'vampiromascara',
        'vampiro',
        'vampire',
        'vtm',
      ],
      ['v5', ...FIFTH_EDITION],
    ),
  ],
  '3dt': withEndings(
    ['3dt', '3det', '3dnt', 'defensoresdetoquio'],
    ['alpha', 'victory'],
  ),
  olddragon: withEndings(['olddragon', 'od'], ['2', '2e', '2aedicao']),
  gurps: ['gurps4', 'gurps4e', 'gurps4aedicao'],
  savageworlds: ['savage', 'savageworld', 'swade'],
  cyberpunkred: ['cyberpunk', 'cpred', 'cpr'],
  werewolftheapocalypse: [
    'lobisomem',
    'lobisomemoapocalipse',
    'lobisomemapocalipse',
    'werewolf',
    'wta',
    'w5',
  ],
  fate: ['fatecore', 'fatebasico', 'faterpg'],
  daggerheart: ['daggerheartrpg'],
};

const seededKeysWhere = (matches: (spelling: string) => boolean) =>
  Object.entries(NICKNAMES)
    .filter(([key, nicknames]) => matches(key) || nicknames.some(matches))
    .map(([key]) => key);

/** Equal for two spellings of one game system. */
export const systemKey = (name: string): string => {
  // A name that is all symbols keeps them, or every such name would be one system.
  const key = nameKey(name) || name.replace(/\s/g, '');
  return seededKeysWhere(spelling => spelling === key)[0] ?? key;
};

/** The keys of the seeded systems whose name or nickname begins with the typed text. */
export const keysStartingLike = (q: string): string[] => {
  const typed = nameKey(q);
  return typed ? seededKeysWhere(spelling => spelling.startsWith(typed)) : [];
};
