import {toApiError} from '~/api/api-error';
import {toast} from '~/utils/toast';

/** Past the limit no new code is mailed, but the last one still works and needs a place to be typed. */
export const goOnWithLastCode = (error: unknown) => {
  const {code, message} = toApiError(error);
  if (code !== 'too_many_codes') {
    throw error;
  }
  toast(message, {tone: 'warn'});
};
