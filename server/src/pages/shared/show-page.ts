import path from 'node:path';
import {Eta} from 'eta';
import type {FastifyReply} from 'fastify';

const templates = new Eta({
  views: path.join(import.meta.dirname, '..'),
  cache: true,
});

/** Renders a template under `pages/`. `<%= %>` escapes, so users' text stays text. */
export const showPage = <Data extends {title: string}>(
  reply: FastifyReply,
  template: string,
  data: Data,
) =>
  reply
    .type('text/html; charset=utf-8')
    .send(
      templates.render(template, {language: reply.request.language, ...data}),
    );
