import type {NoticeKinds} from './notice-kind';

export const PAYOUT_NOTICES = {} satisfies NoticeKinds;
