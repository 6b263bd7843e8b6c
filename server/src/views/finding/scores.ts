import {sql, type Expression} from 'kysely';
import {matchScore} from '@vairolar/core/rules/score';
import {SLOT_COUNT} from '@vairolar/core/rules/slots';
import {STYLES} from '@vairolar/core/rules/styles';

const COUNTS = SLOT_COUNT + 1;

const anySlots = (count: number) => (1 << count) - 1;

const sheets: Buffer[] = [];

/**
 * What `matchScore` gives a player with these styles, for every style mask, number of
 * slots and number of shared slots. The database looks scores up here and has no rule of its own.
 */
export const scoreSheetFor = (styleMask: number) =>
  (sheets[styleMask] ??= Buffer.from(
    Array.from({length: 2 ** STYLES.length * COUNTS ** 2}, (_, index) =>
      matchScore(
        {styleMask, slotMask: anySlots(index % COUNTS)},
        {
          styleMask: Math.floor(index / COUNTS ** 2),
          slotMask: anySlots(Math.floor(index / COUNTS) % COUNTS),
        },
      ),
    ),
  ));

type Player = Record<'freeSlots' | 'scoreSheet', Expression<unknown>>;

export const scoreFor = (player: Player) => sql`
  get_byte(${player.scoreSheet}, (
    t.style_mask * ${sql.lit(COUNTS ** 2)}
    + bit_count(t.slot_mask::bit(32)) * ${sql.lit(COUNTS)}
    + bit_count((t.slot_mask & ${player.freeSlots})::bit(32)))::int)`;
