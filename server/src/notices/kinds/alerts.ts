import type {NoticeKinds} from './notice-kind';

export const ALERT_NOTICES = {} satisfies NoticeKinds;
