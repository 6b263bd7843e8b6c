import {setTimeout as pause} from 'node:timers/promises';
import {browserOf, signInOperator} from '../server/operator';
import {callsTo} from './calls';
import {isRead, OPERATOR} from './routes';
import {sampleText} from './samples';
import {pathOf, send} from './send';

const attribute = (tag, name) =>
  new RegExp(`\\s${name}="([^"]*)"`).exec(tag)?.[1];

const visitorWith = async (browser, path) => {
  const {html} = await browser.open(path);
  const csrf = /name="_csrf" value="([^"]+)"/.exec(html)[1];
  return {cookies: browser.cookies, csrf};
};

/** The cookies and form token of an operator, and of a browser that never signed in. */
export const openBrowsers = async world => {
  await world.signUp({email: OPERATOR});
  return {
    operator: await visitorWith(await signInOperator(world, OPERATOR), ''),
    guest: await visitorWith(browserOf(world), '/sign-in'),
  };
};

const filledIn = form => {
  const body = {};
  for (const [tag] of form.matchAll(/<(input|textarea|select|button)[^>]*>/g)) {
    const name = attribute(tag, 'name');
    const value = attribute(tag, 'value');
    if (name && name !== '_csrf') {
      body[name] ??=
        attribute(tag, 'type') === 'hidden' ? value : value || sampleText(name);
    }
  }
  return body;
};

const formsIn = ({routes}, html, pagePath) =>
  [...html.matchAll(/(<form[^>]*method="post"[^>]*>).*?<\/form>/gs)].flatMap(
    ([form, tag]) =>
      routes.flatMap(route => {
        const pattern = `^POST ${route.url.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`;
        const path = attribute(tag, 'action') ?? pagePath;
        const found = new RegExp(pattern).exec(`${route.method} ${path}`);
        return found
          ? {
              route,
              params: {...found.groups},
              body: filledIn(form),
              isForm: true,
            }
          : [];
      }),
  );

/**
 * Opens every page, and fills in and sends each form, also those that a form leads
 * to. Answers them as calls, each with the `reply` that it got. Undoes what they did.
 */
export const crawlForms = async (world, actor, known, snapshot) => {
  const forms = new Map();
  const follow = async call => {
    const mailed = world.letters.length;
    const reply = await send(world, actor, call);
    for (const form of formsIn(world, reply.text, pathOf(call))) {
      const key = `${form.route.name} ${form.body.action}`;
      if (forms.has(key)) {
        continue;
      }
      if (form.body.code) {
        while (world.letters.length === mailed) {
          await pause(5);
        }
        form.body.code = world.codeFor(form.body.email);
      }
      forms.set(key, form);
      form.reply = await follow(form);
      await snapshot.restore();
    }
    return reply;
  };
  for (const route of world.routes.filter(isRead)) {
    for (const call of route.endpoint ? [] : callsTo(route, known)) {
      await follow(call);
    }
  }
  return [...forms.values()];
};
