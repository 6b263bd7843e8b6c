const COLORS = new Map([
  ['dnd5e', '#B3312A'],
  ['tormenta20', '#A8235A'],
  ['ordem-paranormal', '#5B35A6'],
  ['call-of-cthulhu', '#22634A'],
  ['pathfinder', '#22549E'],
  ['vampire', '#7D1631'],
  ['3det', '#B8500A'],
  ['old-dragon', '#7A5423'],
  ['gurps', '#465A73'],
  ['savage-worlds', '#96421F'],
  ['cyberpunk-red', '#C2184B'],
  ['werewolf', '#55661F'],
  ['fate', '#0F6C94'],
  ['daggerheart', '#86329B'],
]);

const SPARE_COLORS = ['#3F4DB0', '#8A3D7A', '#2B6B3A', '#8F5A00', '#1F6580'];

const hashOf = (text: string) =>
  [...text].reduce(
    (hash, letter) => (hash * 31 + letter.charCodeAt(0)) % 1_000_003,
    0,
  );

/** A system that users added gets its look from its id, the same everywhere. */
export const spareFor = <Spare>(systemId: string, spares: Spare[]) =>
  spares[hashOf(systemId) % spares.length]!;

/** White text on it has a contrast of at least 4.5:1. */
export const systemColor = (systemId: string) =>
  COLORS.get(systemId) ?? spareFor(systemId, SPARE_COLORS);
