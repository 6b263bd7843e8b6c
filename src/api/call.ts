import {refusalBody} from '@vairolar/core/api/refusal';
import type {Endpoint, ReplyOf, RequestOf} from '@vairolar/core/endpoint';
import axios, {type AxiosResponse} from 'axios';
import * as v from 'valibot';
import {ApiError, LostReply} from '~/api/api-error';
import {$token, forgetAccount} from '~/store/account';
import {followServerClock} from '~/store/clock';
import {$online, refreshQueries} from '~/store/connection';
import {$language} from '~/store/language';
import {runtime} from '~/store/runtime';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;
const GATEWAY_STATUSES = [502, 503, 504];

type Parts = {params?: Record<string, string>; query?: object; body?: unknown};

type Options = {
  /** Sent as multipart, in place of a JSON body. */
  upload?: FormData;
  /** Keeps a write from refreshing the queries on screen. */
  quiet?: boolean;
  /** The cursor of a list's next page. */
  after?: string;
};

/** The path and query of a call, which also name its cached reply. */
export const addressOf = (endpoint: Endpoint, request: object) => {
  const {params, query}: Parts = request;
  const url = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params?.[name] ?? ''),
  );
  return axios.getUri({url, params: query});
};

const errorOf = ({status, data}: AxiosResponse<unknown>) => {
  if (v.is(refusalBody, data)) {
    return new ApiError(data, status);
  }
  return new ApiError(
    GATEWAY_STATUSES.includes(status) ? 'offline' : 'failed',
    status,
  );
};

/** Makes one call. Whatever goes wrong, it throws an `ApiError`. */
export const call = async <E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  {upload, quiet, after}: Options = {},
): Promise<ReplyOf<E>> => {
  const {body}: Parts = request as object;
  const token = endpoint.access === 'public' ? null : $token.get();
  const writes = endpoint.method !== 'GET';
  const refreshes = writes && !quiet;
  // A sign-in leaves nothing for the user to check.
  const canBeLost = token && refreshes;
  const wasOnline = $online.get();
  const response = await axios
    .request({
      baseURL: runtime().apiUrl,
      method: endpoint.method,
      url: addressOf(endpoint, request),
      params: {after},
      // Without a body, axios would label a write as an HTML form.
      data: upload ?? body ?? (writes ? {} : undefined),
      headers: {
        'Accept-Language': $language.get(),
        ...(token && {Authorization: `Bearer ${token}`}),
        ...(upload && {'Content-Type': 'multipart/form-data'}),
      },
      timeout: upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      validateStatus: null,
    })
    .catch(() => {
      $online.set(false);
      // It may have gone through all the same.
      if (refreshes) {
        refreshQueries();
      }
      throw canBeLost && wasOnline ? new LostReply() : new ApiError('offline');
    });

  if (token && token !== $token.get()) {
    // The reply is for an account that has since left this phone.
    throw new ApiError('failed');
  }
  const error = response.status >= 300 ? errorOf(response) : null;
  $online.set(error?.kind !== 'offline');
  followServerClock(String(response.headers.date));

  if (token && response.status === 401) {
    forgetAccount();
  }
  // A conflict means that the screen is out of date, and a server's error may come after the write.
  if (
    refreshes &&
    (!error || response.status === 409 || response.status >= 500)
  ) {
    refreshQueries();
  }
  if (error) {
    throw canBeLost && error.kind === 'offline'
      ? new LostReply(error.status)
      : error;
  }
  return response.data;
};
