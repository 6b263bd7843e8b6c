import type {NoticeKinds} from './notice-kind';

export const TRUST_NOTICES = {} satisfies NoticeKinds;
