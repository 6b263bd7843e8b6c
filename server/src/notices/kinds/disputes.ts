import type {NoticeKinds} from './notice-kind';

export const DISPUTE_NOTICES = {} satisfies NoticeKinds;
