import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import * as v from 'valibot';
import {checkInput, type FieldProblems} from '@vairolar/core/check-input';
import {cardForm} from '@vairolar/core/fields/card';
import {formatCents} from '@vairolar/core/rules/money';
import {checkCharge, pollCharge} from '../../flows/payments/check-charge';
import {sendCard} from '../../flows/payments/send-card';
import {spendRate} from '../../routes/http/rate-limit';
import {BANKING_ZONE} from '../../rules/money/banking-days';
import {NOT_FOUND, Refusal} from '../../rules/refusal';
import {dateIn} from '../../rules/zones';
import {readPaymentByCardLink} from '../../views/payments/payment-by-card-link';
import {showPage} from '../shared/show-page';
import {FORM_TEXTS, OUTCOMES} from './card-texts';

const SELF = ["'self'"];
const NONE = ["'none'"];

const ROUTE = {
  config: {access: 'public'},
  helmet: {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: NONE,
        baseUri: NONE,
        frameAncestors: NONE,
        scriptSrc: SELF,
        styleSrc: SELF,
        fontSrc: SELF,
        imgSrc: SELF,
        connectSrc: SELF,
        formAction: SELF,
      },
    },
  },
} as const;

// Keeps an account from being used to try out stolen cards.
const CARDS_FOR_EACH_PAYER = {times: 15, perSeconds: 3600};

const byLink = v.object({link: v.pipe(v.string(), v.regex(/^[\w-]+$/))});

const paymentOf = async (request: FastifyRequest) => {
  if (!v.is(byLink, request.params)) {
    throw new Refusal(NOT_FOUND);
  }
  const payment = await readPaymentByCardLink(
    request.server.ctx,
    request.params.link,
  );
  request.language = payment.language;
  return payment;
};

/** Takes nothing that was typed, so no page can echo a card. */
const showStage = (
  reply: FastifyReply,
  {
    stage,
    language,
    amountCents,
    tableTitle,
    awaitedUntil,
  }: Awaited<ReturnType<typeof paymentOf>>,
  problems: FieldProblems = {},
) => {
  const page = {
    stylesheet: 'card.css',
    amount: formatCents(amountCents, language),
    tableTitle,
  };
  if (stage === 'form') {
    const unanswered = Boolean(awaitedUntil);
    return showPage(reply, 'card/form', {
      ...page,
      ...FORM_TEXTS[language],
      problems,
      unanswered,
    });
  }
  const {
    tone,
    [language]: [title, text],
  } = OUTCOMES[stage];
  return showPage(reply, 'card/outcome', {...page, stage, tone, title, text});
};

export const cardPage = async (app: FastifyInstance) => {
  const {ctx} = app;

  app.get('/card/:link', ROUTE, async (request, reply) => {
    const payment = await paymentOf(request);
    if (payment.awaitedUntil) {
      await pollCharge(ctx, payment.userId, payment.id);
      return showStage(reply, await paymentOf(request));
    }
    return showStage(reply, payment);
  });

  app.post('/card/:link', ROUTE, async (request, reply) => {
    const payment = await paymentOf(request);
    if (payment.stage === 'form') {
      const today = dateIn(ctx.clock.now(), BANKING_ZONE);
      const card = checkInput(
        cardForm(today),
        request.body ?? {},
        payment.language,
      );
      if (!card.ok) {
        return showStage(reply.code(400), payment, card.fields);
      }
      await spendRate(ctx, `cards ${payment.userId}`, CARDS_FOR_EACH_PAYER);
      await sendCard(ctx, payment, card.value);
      await checkCharge(ctx, payment.id);
    }
    return reply.redirect(`/card/${payment.cardLink}`, 303);
  });
};
