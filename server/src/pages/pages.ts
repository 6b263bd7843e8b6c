import formbody from '@fastify/formbody';
import type {FastifyInstance} from 'fastify';
import type {Bilingual} from '@vairolar/core/language';
import {describeError} from '../routes/http/errors';
import {cardPage} from './card/card-page';
import {legalPages} from './legal/legal-pages';
import {deletionPage} from './deletion/deletion-page';
import {tablePage} from './table/table-page';
import {operatorPages} from './operator/operator-pages';
import {pageAssets} from './shared/page-assets';
import {showPage} from './shared/show-page';

const PROBLEM_TITLE: Bilingual = {pt: 'Não rolou', en: 'That didn’t work'};
const CONTACT: Bilingual = {pt: 'Fale com a gente', en: 'Contact us'};

export const pages = async (app: FastifyInstance) => {
  // A refused form is shown again, so its values must be text, as JSON's need not be.
  app.removeAllContentTypeParsers();
  await app.register(formbody);
  app.setErrorHandler((error, {language, log}, reply) => {
    const {status, body} = describeError(error, language, log);
    return showPage(reply.code(status), 'shared/message', {
      title: PROBLEM_TITLE[language],
      text: body.message,
      contact: CONTACT[language],
    });
  });
  app.register(pageAssets);
  app.register(cardPage);
  app.register(tablePage);
  app.register(deletionPage);
  app.register(legalPages);
  app.register(operatorPages);
};
