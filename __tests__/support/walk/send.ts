import {connect, urlOf} from '../server/socket';
import {isEvent} from './routes';

const EVENT_STATUS = {
  invalid_input: 400,
  signed_out: 401,
  not_found: 404,
  too_many_requests: 429,
  server_error: 500,
  busy: 503,
};

/** Stands for JSON text that no JavaScript value is written as. */
export const verbatim = json => `<json>${json}</json>`;

// A lone surrogate has no UTF-8, so it travels as the bytes that a careless client would send.
const encode = value =>
  encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
  ).replaceAll('%EF%BF%BD', '%ED%A0%80');

const encodeFields = (fields = {}) =>
  Object.entries(fields)
    .flatMap(([name, value]) =>
      [value ?? []].flat().map(item => `${name}=${encode(item)}`),
    )
    .join('&');

export const pathOf = ({route, params}) =>
  route.url.replace(/:(\w+)|\*/g, (_, name) =>
    name
      ? encode(params[name] ?? '')
      : encode(params['*'] ?? '').replaceAll('%2F', '/'),
  );

const bodyOf = ({raw, isForm, body}, {csrf}) =>
  raw ??
  (isForm
    ? {
        headers: {'content-type': 'application/x-www-form-urlencoded'},
        body: encodeFields({_csrf: csrf, ...body}),
      }
    : {
        headers: {'content-type': 'application/json'},
        body: JSON.stringify(body)?.replace(/"<json>|<\/json>"/g, ''),
      });

const request = async ({app}, actor, call) => {
  const {body, headers} = bodyOf(call, actor);
  const reply = await app.inject({
    method: call.route.method,
    url: `${pathOf(call)}?${encodeFields(call.query)}`,
    body,
    cookies: actor.cookies,
    headers: {
      ...(actor.token && {authorization: `Bearer ${actor.token}`}),
      ...headers,
      ...call.headers,
    },
  });
  return {status: reply.statusCode, headers: reply.headers, text: reply.body};
};

/** Keeps a socket open for an actor. All that it is sent collects in `actor.heard`. */
export const listen = async (world, actor) => {
  if (!actor.socket?.connected) {
    actor.socket = (await connect(await urlOf(world), actor)).socket;
    actor.heard ??= [];
    actor.socket.onAny((...event) => actor.heard.push(event));
  }
  return actor.socket;
};

const emit = async (world, actor, {route, body}) => {
  const answer = await listen(world, actor).then(
    socket => socket.emitWithAck(route.url, body),
    turnedAway => turnedAway.data,
  );
  const status = answer.code ? (EVENT_STATUS[answer.code] ?? 403) : 200;
  return {status, headers: {}, text: JSON.stringify(answer)};
};

/** Makes one call as `{token, cookies, csrf}`, and answers `{status, headers, text}`. */
export const sendOnce = (world, actor, call) =>
  (isEvent(call.route) ? emit : request)(world, actor, call);

/** A walk is faster than any user, so it starts a spent allowance afresh. */
export const send = async (world, actor, call) => {
  const reply = await sendOnce(world, actor, call);
  if (reply.status !== 429) {
    return reply;
  }
  await world.store.query('delete from rate_limits; delete from emailed_codes');
  return sendOnce(world, actor, call);
};

export const succeeded = ({status}) => status < 400;

/** It succeeded or a rule refused it, which takes valid input that names something real. */
export const passedValidation = ({status, text}) =>
  status === 400
    ? /^\{"code":"(?!invalid_input|unreadable)/.test(text)
    : status < 400 || [403, 409].includes(status);
