import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';
import {enGB} from 'date-fns/locale/en-GB';
import {ptBR} from 'date-fns/locale/pt-BR';
import type {FastifyReply, FastifyRequest} from 'fastify';
import type {Language} from '@vairolar/core/language';
import {formatCents} from '@vairolar/core/rules/money';
import {DELETED_USER} from '../../notices/wording';
import {showPage} from '../shared/show-page';
import {textsIn} from './texts/texts';

export const TOKEN_COOKIE = 'operator';

const LOCALES = {pt: ptBR, en: enGB};

export const tokenOf = (request: FastifyRequest) =>
  request.cookies[TOKEN_COOKIE] || 'signed out';

const helpersFor = (language: Language, now: Date) => {
  const locale = LOCALES[language];
  return {
    t: textsIn(language),
    money: (cents: number | null) => formatCents(cents ?? 0, language),
    nameOf: (name: string | null) => name ?? DELETED_USER[language],
    when: new Intl.DateTimeFormat(locale.code, {
      dateStyle: language === 'pt' ? 'short' : 'medium',
      timeStyle: 'short',
      hourCycle: 'h23',
      timeZone: 'America/Sao_Paulo',
    }).format,
    ago: (instant: Date) => formatDistanceStrict(instant, now, {locale}),
  };
};

/** Renders a template of this folder with its texts, its formats and the token for its forms. */
export const render = (reply: FastifyReply, template: string, data: object) => {
  const {request, server} = reply;
  const helpers = helpersFor(request.language, server.ctx.clock.now());
  return showPage(reply, `operator/${template}`, {
    ...helpers,
    title: helpers.t('operation'),
    stylesheet: 'operator.css',
    csrf: reply.generateCsrf({userInfo: tokenOf(request)}),
    ...data,
  });
};
