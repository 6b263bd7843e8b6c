import {randomUUID} from 'node:crypto';
import {webhookAbout} from '../../../dev/server/provider/fake-provider';
import {isRead} from './routes';
import {combine, pathsIn, samplesOf, sampleText} from './samples';

export const PARTS = ['params', 'query', 'body'];

/** The path to each field of a call, as `replaceAt` takes it. */
export const fieldsOf = call =>
  PARTS.flatMap(part => pathsIn(call[part], [part]));

const ONE_PIXEL = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7',
  'base64',
);

export const uploadOf = file => ({
  headers: {'content-type': 'multipart/form-data; boundary=cut'},
  body: Buffer.concat([
    Buffer.from(
      '--cut\r\nContent-Disposition: form-data; name="file"; filename="a.gif"\r\n\r\n',
    ),
    file,
    Buffer.from('\r\n--cut--\r\n'),
  ]),
});

/** Bodies that are neither JSON from a schema nor a page's form. */
const RAW_BODIES = {
  'PUT /me/avatar': () => uploadOf(ONE_PIXEL),
  'POST /webhooks/payments': () => webhookAbout('unknown'),
};

const SYNONYMS = {
  t: 'tables',
  people: 'users',
  moving: 'sessions',
  upTo: 'notices',
};

const idsNamed = ({ids}, word = '') =>
  ids[SYNONYMS[word] ?? word.replace(/s?$/, 's')];

const oneOfEachKind = ({ids}) => Object.values(ids).map(([first]) => first);

const idsForField = (known, name) =>
  idsNamed(known, name.replace(/Id$/, '')) ?? oneOfEachKind(known);

// `/sessions/:id` takes sessions and `:userId` users. Where nothing says, it takes every kind.
const valuesOfParam = (known, name, before) => {
  if (name === '*') {
    return idsNamed(known, before)?.map(id => `${id}/`) ?? ['pages.css'];
  }
  return /^id$|Id$/.test(name)
    ? idsForField(known, name === 'id' ? before : name)
    : (known.params?.[name] ?? [sampleText(name)]);
};

const paramsFor = ({url}, known) =>
  combine(
    Object.fromEntries(
      [...url.matchAll(/(?<=([\w-]*)\/)(?::(\w+)|\*)/g)].map(
        ([, before, name = '*']) => [name, valuesOfParam(known, name, before)],
      ),
    ),
  );

/**
 * Valid calls to any route, from its schemas and what is `known`: `ids` by kind,
 * other path `params` by name, and the `forms` that pages showed.
 */
export const callsTo = (route, known) => {
  const {name, method, url, endpoint} = route;
  if (RAW_BODIES[name]) {
    return [{route, raw: RAW_BODIES[name]()}];
  }
  if (!endpoint && method !== 'GET') {
    return (known.forms ?? []).filter(form => form.route === route);
  }
  // A body's own `id` names the thing being made, so an existing one replays or collides.
  const made = url.split('/').at(-1).split('.')[0];
  const idsFor = field =>
    field === 'id'
      ? (idsNamed(known, made)?.slice(0, 1) ?? [randomUUID()])
      : idsForField(known, field);
  const samples = part =>
    endpoint?.[part] ? samplesOf(endpoint[part], idsFor) : [undefined];
  return combine({
    route: [route],
    params: paramsFor(route, known),
    query: samples('query'),
    body: samples('body'),
  });
};

/** Of writes that name the same rows, only the last and fullest. Reads are cheap, so all stay. */
export const withoutRepeats = calls => {
  const keyOf = ({route, params, query, body}) => {
    const text = JSON.stringify([params, query, body]);
    return isRead(route) ? text : String(text.match(/[\da-f-]{36}/g));
  };
  return [...new Map(calls.map(call => [keyOf(call), call])).values()];
};
