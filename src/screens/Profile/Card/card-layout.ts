import type {Shape} from '~/screens/Profile/Card/canvas';

// Each takes at most 390 pixels of height, with two lines to a name.
const DENSEST = {columns: 3, height: 50, gap: 6, type: 19};
const GRIDS = [
  {upTo: 3, columns: 1, height: 104, gap: 14, type: 40},
  {upTo: 6, columns: 2, height: 100, gap: 14, type: 31},
  {upTo: 8, columns: 2, height: 84, gap: 12, type: 29},
  {upTo: 12, columns: 3, height: 84, gap: 10, type: 24},
  {upTo: 15, columns: 3, height: 68, gap: 8, type: 23},
];

export const gridFor = (systemCount: number) =>
  GRIDS.find(({upTo}) => systemCount <= upTo) ?? DENSEST;

/** The portrait takes the room that the systems leave, and the glow stays behind it. */
export const layoutFor = (shape: Shape, systemCount: number) => {
  const {columns, height, gap} = gridFor(systemCount);
  const grid = Math.ceil(systemCount / columns) * (height + gap);
  if (shape === 'story') {
    // Story viewers draw their own controls over the top and the bottom.
    return {
      margin: 150,
      portrait: Math.min(640, 780 - grid),
      identity: 940,
      sun: {x: 540, y: 690 - grid / 2},
    };
  }
  const portrait = Math.min(460, 760 - grid);
  return {
    margin: 50,
    portrait,
    identity: 920 - portrait,
    sun: {x: 60 + portrait / 2, y: 520 - grid / 2},
  };
};
