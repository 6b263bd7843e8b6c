import type {FastifyInstance, FastifyReply} from 'fastify';
import * as v from 'valibot';
import {requestCode, verifyCode} from '@vairolar/core/api/accounts/accounts';
import {formatCents} from '@vairolar/core/rules/money';
import {deleteAccount} from '../../flows/accounts/delete-account';
import {
  holderOfPass,
  issueDeletionPass,
  requestDeletionCode,
} from '../../flows/accounts/deletion-pass';
import {saveWallet} from '../../flows/payouts/save-wallet';
import {deletionBlocked} from '../../notices/deletion-blocked';
import {formatInstant} from '../../notices/format-instant';
import {cleanInput} from '../../routes/http/serve';
import {TOO_MANY_CODES} from '../../rules/accounts/code-reasons';
import {readDeletionPreview} from '../../views/accounts/deletion-preview';
import {refusedForm} from '../shared/refused-form';
import {showPage} from '../shared/show-page';
import {typedDestination} from '../shared/typed-destination';
import {DELETION_TEXTS} from './deletion-texts';

const PUBLIC = {config: {access: 'public'}} as const;

const confirmation = v.object({
  pass: v.string(),
  kind: v.optional(v.string()),
  destination: v.optional(v.string()),
});

const show = (reply: FastifyReply, template: string, data: object = {}) => {
  const texts = DELETION_TEXTS[reply.request.language];
  return showPage(reply, `deletion/${template}`, {
    title: texts.title,
    stylesheet: 'reading.css',
    texts,
    ...data,
  });
};

const showReview = async (
  reply: FastifyReply,
  pass: string,
  refused?: object,
) => {
  const {ctx} = reply.server;
  const {language} = reply.request;
  const {id, email, timeZone, suspendedAt} = await holderOfPass(ctx, pass);
  const preview = await readDeletionPreview(ctx, id);
  const [slowest] = preview.obstacles;
  return show(reply, slowest ? 'blocked' : 'confirm', {
    ...preview,
    ...refused,
    pass,
    email,
    suspendedAt,
    why: slowest && deletionBlocked(slowest.clearsAt, timeZone)[language],
    money: (cents: number) => formatCents(cents, language),
    when: (instant: Date) => formatInstant(instant, timeZone, language),
  });
};

/** Sets no cookie, so another site has nothing to forge a request with. */
export const deletionPage = async (app: FastifyInstance) => {
  const {ctx} = app;
  app.setErrorHandler((error, _, reply) => {
    const refused = refusedForm(reply, error);
    const asksCode = refused.refusal.code === TOO_MANY_CODES.code;
    return show(reply, 'identify', {...refused, asksCode});
  });

  app.get('/delete-account', PUBLIC, (_, reply) => show(reply, 'identify'));

  app.post('/delete-account', PUBLIC, async ({body, language}, reply) => {
    const typed = cleanInput(requestCode.body, body, language);
    await requestDeletionCode(ctx, typed.email, language);
    return show(reply, 'identify', {typed, asksCode: true});
  });

  app.post('/delete-account/code', PUBLIC, async ({body, language}, reply) => {
    try {
      const {email, code} = cleanInput(verifyCode.body, body, language);
      const pass = await issueDeletionPass(ctx, email, code);
      return pass
        ? showReview(reply, pass)
        : showPage(reply, 'shared/message', DELETION_TEXTS[language].noAccount);
    } catch (error) {
      return show(reply, 'identify', {
        ...refusedForm(reply, error),
        asksCode: true,
      });
    }
  });

  app.post(
    '/delete-account/confirm',
    PUBLIC,
    async ({body, language}, reply) => {
      const {pass, ...form} = cleanInput(confirmation, body, language);
      const user = await holderOfPass(ctx, pass);
      try {
        if (form.kind && !user.deletedAt) {
          await saveWallet(ctx, user, typedDestination(form, language));
        }
        await deleteAccount(ctx, user.id);
        return showPage(
          reply,
          'shared/message',
          DELETION_TEXTS[language].deleted,
        );
      } catch (error) {
        return showReview(reply, pass, refusedForm(reply, error));
      }
    },
  );
};
