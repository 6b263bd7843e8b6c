import {ALERT_NOTICES} from './alerts';
import type {NoticeKind} from './notice-kind';
import {TRUST_NOTICES} from './trust';
import {MODERATION_NOTICES} from './moderation';
import {DISPUTE_NOTICES} from './disputes';
import {PAYOUT_NOTICES} from './payouts';
import {PAYMENT_NOTICES} from './payments';
import {SEAT_NOTICES} from './seats';
import {SESSION_NOTICES} from './sessions';

export const KINDS = {
  ...SEAT_NOTICES,
  ...SESSION_NOTICES,
  ...PAYMENT_NOTICES,
  ...PAYOUT_NOTICES,
  ...DISPUTE_NOTICES,
  ...MODERATION_NOTICES,
  ...TRUST_NOTICES,
  ...ALERT_NOTICES,
};

export type Kind = keyof typeof KINDS;

export const kindNamed = (name: string): NoticeKind => KINDS[name as Kind];
