import {sizeOf} from './masks';

export type Taste = {slotMask: number; styleMask: number};

/** 60 × shared slots ÷ table slots + 40 × shared styles ÷ table styles, rounded half up. */
export const matchScore = (player: Taste, table: Taste) => {
  const slots = sizeOf(table.slotMask) || 1;
  const styles = sizeOf(table.styleMask);
  const sharedSlots = sizeOf(player.slotMask & table.slotMask);
  const sharedStyles = sizeOf(player.styleMask & table.styleMask);
  // One division, so that an exact half stays exact.
  return Math.round(
    (60 * sharedSlots * styles + 40 * sharedStyles * slots) / (slots * styles),
  );
};
