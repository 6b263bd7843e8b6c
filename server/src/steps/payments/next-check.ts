import {addSeconds} from 'date-fns/addSeconds';

/** When the scheduler asks again about a charge that is being watched. */
export const nextCheckAt = (lastCheckAt: Date) => addSeconds(lastCheckAt, 30);
