import type {RefusalBody} from '@vairolar/core/api/refusal';
import type {FieldProblems} from '@vairolar/core/check-input';
import {t} from 'i18next';

/** `offline`: no answer came. `refused`: the server said why not. `failed`: anything else. */
type Kind = 'offline' | 'refused' | 'failed';

/** Its message is always fit to show to the user. */
export class ApiError extends Error {
  readonly kind: Kind;
  readonly code: string;
  readonly fields: FieldProblems;
  readonly status: number | undefined;

  constructor(reason: 'offline' | 'failed' | RefusalBody, status?: number) {
    const body: RefusalBody =
      typeof reason === 'string'
        ? {code: reason, message: t(`problems.${reason}`)}
        : reason;
    super(body.message);
    this.kind = typeof reason === 'string' ? reason : 'refused';
    this.code = body.code;
    this.fields = body.fields ?? {};
    this.status = status;
  }
}

/** A write that left the phone and got no answer, so it may have gone through. */
export class LostReply extends ApiError {
  constructor(status?: number) {
    super('offline', status);
  }
}

export const toApiError = (thrown: unknown) => {
  if (thrown instanceof ApiError) {
    return thrown;
  }
  console.error(thrown);
  return new ApiError('failed');
};
