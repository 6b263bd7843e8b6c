import {nameKey} from '../../../server/src/catalog/name-key';
import {
  keysStartingLike,
  systemKey,
} from '../../../server/src/catalog/system-key';

describe.each([
  [
    'D&D 5e',
    'dd5e',
    [
      'dnd 5e',
      'd&d5e',
      'DnD',
      'D e D',
      'dungeons and dragons',
      'Dungeons & Dragons™ 5ª edição',
    ],
  ],
  ['Tormenta20', 'tormenta20', ['tormenta 20', 'T20', 'Tormenta']],
  ['Ordem Paranormal', 'ordemparanormal', ['ordem', 'Ordem Paranormal RPG']],
  ['Call of Cthulhu', 'callofcthulhu', ['chamado de cthulhu', 'CoC', 'coc 7e']],
  ['Pathfinder', 'pathfinder', ['PF2e', 'pathfinder 2']],
  [
    'Vampire: The Masquerade',
    'vampirethemasquerade',
    ['Vampiro: A Máscara', 'vampiro', 'V5'],
  ],
  ['3D&T', '3dt', ['3d&t', '3DeT', '3D&T Alpha']],
  ['Old Dragon', 'olddragon', ['OD2']],
  ['GURPS', 'gurps', ['G.U.R.P.S.']],
  ['Savage Worlds', 'savageworlds', ['SWADE']],
  ['Cyberpunk RED', 'cyberpunkred', ['cyberpunk']],
  [
    'Werewolf: The Apocalypse',
    'werewolftheapocalypse',
    ['Lobisomem: O Apocalipse'],
  ],
  ['Fate', 'fate', ['Fate Básico']],
  ['Daggerheart', 'daggerheart', ['dagger heart']],
])('%s', (name, key, spellings) => {
  test('has its folded name as its key', () => {
    expect([systemKey(name), nameKey(name)]).toEqual([key, key]);
  });

  test.each(spellings)('is also %j', typed => {
    expect(systemKey(typed)).toBe(key);
  });
});

test.each([
  [' mork  borg', 'Mörk Borg'],
  ['ＢＬＡＤＥＳ in the dark', 'Blades in the Dark ⚔️'],
  ['kingʼs quest', "King's Quest"],
  ['ЭРА ВОДОЛЕЯ', 'Эра Водолея'],
])('%j is the custom system %s', (typed, name) => {
  expect(systemKey(typed)).toBe(systemKey(name));
});

test.each([
  ['D&D 3.5', 'D&D 5e'],
  ['AD&D', 'D&D 5e'],
  ['Tormenta RPG', 'Tormenta20'],
  ['Vampiro: O Réquiem', 'Vampiro: A Máscara'],
  ['Cyberpunk 2020', 'Cyberpunk RED'],
  ['シノビガミ', 'シノヒカミ'],
  ['🎲🎲', '🐉🐉'],
])('%s is not %s', (one, other) => {
  expect(systemKey(one)).not.toBe(systemKey(other));
});

test.each([
  ['cham', ['callofcthulhu']],
  ['Dungeons &', ['dd5e']],
  ['LOBIS', ['werewolftheapocalypse']],
  ['vampiro a má', ['vampirethemasquerade']],
  ['mork', []],
  ['', []],
  ['%', []],
])('typing %j suggests %j', (typed, keys) => {
  expect(keysStartingLike(typed)).toEqual(keys);
});
