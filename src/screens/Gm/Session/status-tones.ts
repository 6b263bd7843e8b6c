import type {Attendee} from '@vairolar/core/api/tables/gm';
import type {Tone} from '~/utils/palette';

export const STATUS_TONES: Record<Attendee['status'], Tone> = {
  accepted: 'accent',
  unpaid: 'warn',
  paid: 'good',
  refunded: 'muted',
  skipping: 'muted',
  present: 'good',
  absent: 'bad',
};
