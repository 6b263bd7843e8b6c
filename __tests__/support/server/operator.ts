import {setTimeout as pause} from 'node:timers/promises';
import {campaign} from './scenes';
import {HOUR, OLGA} from './world';

/** Keeps cookies and the last form's token, as a browser does. `text` is a page without its tags. */
export const browserOf = ({app}, language = 'en') => {
  const cookies = {};
  let csrf = '';

  const request = async (method, path, form?) => {
    const reply = await app.inject({
      method,
      url: `/operator${path}`,
      cookies,
      payload: form && String(new URLSearchParams({_csrf: csrf, ...form})),
      headers: {
        'accept-language': language,
        'content-type': 'application/x-www-form-urlencoded',
      },
    });
    reply.cookies.forEach(({name, value}) => (cookies[name] = value));
    csrf = /name="_csrf" value="([^"]+)"/.exec(reply.body)?.[1] ?? csrf;
    return {
      status: reply.statusCode,
      location: reply.headers.location,
      cookies: reply.cookies,
      html: reply.body,
      text: reply.body.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' '),
    };
  };

  return {
    cookies,
    open: (path = '') => request('GET', path),
    submit: (path, form = {}) => request('POST', path, form),
  };
};

export const askForCode = async (world, browser, email) => {
  const before = world.mailTo(email).length;
  await browser.open('/sign-in');
  const page = await browser.submit('/sign-in', {email});
  while (world.mailTo(email).length === before) {
    await pause(5);
  }
  return {page, code: world.codeFor(email)};
};

export const signInOperator = async (world, email = OLGA, language?) => {
  const browser = browserOf(world, language);
  const {code} = await askForCode(world, browser, email);
  await browser.submit('/code', {email, code});
  await browser.open();

  const act = (path, action, id, form?) =>
    browser.submit(path, {action, id, reason: 'I read both sides', ...form});

  /** The version of a session's case that its page now sends with a decision. */
  const readCase = async sessionId =>
    /name="seen" value="([^"]*)"/.exec(
      (await browser.open(`/sessions/${sessionId}`)).html,
    )?.[1];
  const actOnCase = async (sessionId, action, id, form?) =>
    act(`/sessions/${sessionId}`, action, id, {
      seen: await readCase(sessionId),
      ...form,
    });

  return {
    ...browser,
    act,
    readCase,
    decide: ({sessionId, id}, outcome, form?) =>
      actOnCase(sessionId, `${outcome}_payment`, id, form),
    rule: ({id}, action, form?) => actOnCase(id, action, id, form),
    manage: ({id}, action) => act(`/users/${id}`, action, id),
    /** With no measures it dismisses. */
    judge: ({id}, measures = [], form?) =>
      act(
        `/reports/${id}`,
        measures.length ? 'uphold_report' : 'dismiss_report',
        id,
        {
          seen: 1,
          ...Object.fromEntries(measures.map(measure => [measure, 'on'])),
          ...form,
        },
      ),
  };
};

/** A one-shot at R$50 that everyone paid for, an hour after its end. */
export const endedSession = async (world, players = 1, changes?) => {
  const scene = await campaign(world, {
    players,
    paid: true,
    priceCents: 5000,
    schedule: {repeat: 'none', count: 1},
    ...changes,
  });
  const [session] = scene.sessions;
  await world.goTo(session.startsAt, 4 * HOUR);
  const sessionNow = async () => (await scene.seenBy(scene.gm)).sessions[0];
  return {...scene, session, sessionNow};
};

export const dispute = (player, reason = 'The GM never came') =>
  player.post('/disputes', {paymentId: player.payment.id, reason});

export const report = (user, subject, {id}, changes?) =>
  user.post('/reports', {
    subject,
    subjectId: id,
    kind: 'harassment',
    ...changes,
  });
