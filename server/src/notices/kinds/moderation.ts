import type {NoticeKinds} from './notice-kind';

export const MODERATION_NOTICES = {} satisfies NoticeKinds;
