import {hash} from 'node:crypto';
import type {FastifyInstance, FastifyReply} from 'fastify';
import * as v from 'valibot';
import {uuid} from '@vairolar/core/fields/common';
import type {Context} from '../../context';
import {notFound} from '../../db/find';
import {networkOf} from '../../routes/http/network';
import {languageIn} from '../../routes/http/language';
import {spendRate} from '../../routes/http/rate-limit';
import {readPublicTable} from '../../views/tables/public-table';
import {showPage} from '../shared/show-page';
import {
  drawPreview,
  PREVIEW_SIZE,
  previewOf,
  type Preview,
} from './draw-preview';
import {pictureCache} from './picture-cache';
import {TABLE_TEXTS} from './table-texts';
import {wordTable} from './word-table';

const PUBLIC = {config: {access: 'public'}} as const;
const DRAWINGS_FOR_EACH_ADDRESS = {times: 60, perSeconds: 60};

type ById = {Params: {id: string}; Querystring: {language?: unknown}};

/** A link pasted from a sentence often brings its full stop or bracket along. */
const tableAt = ({db, clock}: Context, linked: string) => {
  const id = v.safeParse(uuid, linked.replace(/\W{1,5}$/, ''));
  return id.success ? readPublicTable(db, clock.now(), id.output) : undefined;
};

const versionOf = (preview: Preview) =>
  hash('sha256', JSON.stringify(preview), 'base64url').slice(0, 22);

const showTable = async (ctx: Context, reply: FastifyReply, linked: string) => {
  const {language} = reply.request;
  const t = TABLE_TEXTS[language];
  const table = await tableAt(ctx, linked);
  if (!table || table.status === 'closed') {
    return showPage(reply.code(table ? 410 : 404), 'shared/message', {
      ...(table ? t.closed : t.missing),
      openApp: t.findAnother,
    });
  }
  const words = wordTable(table, language);
  const url = `${ctx.settings.PUBLIC_URL}/t/${table.id}`;
  return showPage(reply, 'table/table', {
    ...words,
    t,
    table,
    url,
    stylesheet: 'table.css',
    picture: {
      ...PREVIEW_SIZE,
      url: `${url}/preview.png?language=${language}&v=${versionOf(previewOf(words))}`,
    },
  });
};

export const tablePage = async (app: FastifyInstance) => {
  const {ctx} = app;
  const pictures = pictureCache();

  const pictureOf = async (preview: Preview, address: string) => {
    const version = versionOf(preview);
    if (!pictures.has(version)) {
      await spendRate(ctx, `drawings ${address}`, DRAWINGS_FOR_EACH_ADDRESS);
    }
    return pictures.get(version, () => drawPreview(preview));
  };

  app.get<ById>('/t/:id', PUBLIC, ({params}, reply) =>
    showTable(ctx, reply, params.id),
  );
  app.get<{Params: {'*': string}}>('/t/*', PUBLIC, ({params}, reply) =>
    showTable(ctx, reply, params['*']),
  );

  app.get<ById>('/t/:id/preview.png', PUBLIC, async (request, reply) => {
    const table = await tableAt(ctx, request.params.id);
    if (!table || table.status === 'closed') {
      throw notFound();
    }
    const words = wordTable(table, languageIn(request.query.language));
    const picture = await pictureOf(previewOf(words), networkOf(request.ip));
    return reply
      .type('image/png')
      .headers({
        'cache-control': 'public, max-age=86400',
        'cross-origin-resource-policy': 'cross-origin',
        'x-robots-tag': 'noindex',
      })
      .send(picture);
  });
};
