import {systemLook} from '~/data/system-looks';

const SEEDED =
  'dnd5e tormenta20 ordem-paranormal call-of-cthulhu pathfinder vampire 3det old-dragon gurps savage-worlds cyberpunk-red werewolf fate daggerheart'.split(
    ' ',
  );

const contrastWithWhite = (color: string) => {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map(hex => parseInt(hex, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 1.05 / (0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05);
};

test("white text is readable on every system's colour", () => {
  const added = Array.from({length: 50}, (_, index) => `added-${index}`);
  expect(
    [...SEEDED, ...added].filter(
      id => contrastWithWhite(systemLook(id).color) < 4.5,
    ),
  ).toEqual([]);
});

test('each well-known system has its own colour', () => {
  expect(new Set(SEEDED.map(id => systemLook(id).color)).size).toBe(
    SEEDED.length,
  );
});
