import type {FastifyInstance} from 'fastify';
import {showPage} from '../shared/show-page';
import {contactOf} from './contact';
import {privacyOf} from './privacy';
import {termsOf} from './terms';

const LINKS = {
  '/terms': {pt: 'Termos de uso', en: 'Terms of use'},
  '/privacy': {pt: 'Privacidade', en: 'Privacy'},
  '/contact': {pt: 'Fale com a gente', en: 'Contact us'},
  '/delete-account': {pt: 'Excluir conta', en: 'Delete account'},
};

const PAGES = {'/terms': termsOf, '/privacy': privacyOf, '/contact': contactOf};

export const legalPages = async (app: FastifyInstance) => {
  const {COMPANY_NAME, COMPANY_CONTACT} = app.ctx.settings;
  for (const [path, textOf] of Object.entries(PAGES)) {
    const text = textOf(COMPANY_NAME, COMPANY_CONTACT);
    app.get(path, {config: {access: 'public'}}, ({language}, reply) =>
      showPage(reply, 'legal/legal', {
        ...text[language],
        contact: COMPANY_CONTACT,
        links: LINKS,
        stylesheet: 'reading.css',
      }),
    );
  }
};
