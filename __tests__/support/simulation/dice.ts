import {createHash} from 'node:crypto';

export const diceFrom = seed => {
  let rolls = 0;
  const fraction = () =>
    createHash('md5').update(`${seed} ${rolls++}`).digest().readUInt32BE() /
    2 ** 32;
  const upTo = limit => Math.floor(fraction() * limit);
  const chance = odds => fraction() < odds;
  const pick = list => list[upTo(list.length)];
  return {
    upTo,
    chance,
    pick,
    /** Mostly one that fits, so that the story moves on; sometimes any, so that refusals are tried. */
    favour: (list, fits) => pick(chance(0.98) ? list.filter(fits) : list),
    uuid: () =>
      createHash('md5')
        .update(`${seed} ${rolls++}`)
        .digest('hex')
        .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
  };
};
