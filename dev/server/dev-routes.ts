import {fileURLToPath} from 'node:url';
import formbody from '@fastify/formbody';
import {Eta} from 'eta';
import type {FastifyInstance} from 'fastify';
import * as v from 'valibot';
import {inQuery, uuid} from '@vairolar/core/fields/common';
import palette from '@vairolar/core/palette.json';
import {paymentById} from '../../server/src/db/find';
import {formatInstant} from '../../server/src/notices/format-instant';
import type {Letter} from '../../server/src/ports/mail';
import {cleanInput} from '../../server/src/routes/http/serve';
import {TEST_LOGINS} from './dev-settings';
import type {MovableClock} from './movable-clock';
import {CHARGE_OUTCOMES, TEST_CARDS} from './provider/fake-provider';
import type {StandInServer} from './stand-in-server';

const OPEN = {config: {access: 'public'}} as const;

const orderOutcome = v.optional(v.picklist(['done', 'pending', 'rejected']));

export const devRoutes =
  (
    {ctx, provider, scheduler, sendWebhook}: StandInServer,
    clock: MovableClock,
    letters: Letter[],
  ) =>
  async (app: FastifyInstance) => {
    await app.register(formbody);
    const eta = new Eta({views: fileURLToPath(new URL('.', import.meta.url))});

    // The page's buttons post forms and come back to it; scripts post JSON.
    const control = <Entries extends v.ObjectEntries>(
      path: string,
      entries: Entries,
      act: (body: v.InferOutput<v.ObjectSchema<Entries, undefined>>) => unknown,
    ) =>
      app.post(path, OPEN, async ({body, headers}, reply) => {
        const answer = await act(cleanInput(v.object(entries), body, 'en'));
        return headers.accept?.includes('text/html')
          ? reply.redirect('/dev', 303)
          : answer;
      });

    app.get('/dev', {...OPEN, helmet: false}, (_, reply) =>
      reply.type('text/html; charset=utf-8').send(
        eta.render('dev-page', {
          palette,
          logins: TEST_LOGINS,
          cards: TEST_CARDS,
          now: clock.now(),
          localNow: formatInstant(clock.now(), 'America/Sao_Paulo', 'en'),
          outcomes: CHARGE_OUTCOMES,
          outcome: provider.behaviour.charges,
          letters: letters.slice(0, 40),
        }),
      ),
    );

    app.get<{Querystring: {to?: string}}>(
      '/dev/mail',
      OPEN,
      ({query: {to}}) => ({
        items: letters
          .filter(
            letter => !to || letter.to === String(to).trim().toLowerCase(),
          )
          .slice(0, 200),
        next: null,
      }),
    );

    app.delete('/dev/mail', OPEN, () => ({removed: letters.splice(0).length}));

    app.get('/dev/clock', OPEN, () => ({now: clock.now()}));

    const minutes = inQuery(
      v.pipe(v.number(), v.minValue(-5_000_000), v.maxValue(5_000_000)),
    );
    control(
      '/dev/clock',
      {advanceMinutes: minutes},
      async ({advanceMinutes}) => {
        // Finish what is under way first, or the jump would make its claims run out.
        await scheduler.runDue();
        await clock.advance(advanceMinutes);
        await scheduler.runDue();
        return {now: clock.now()};
      },
    );

    control(
      '/dev/provider',
      {
        outcome: v.picklist(CHARGE_OUTCOMES),
        refunds: orderOutcome,
        payouts: orderOutcome,
      },
      ({outcome, ...orders}) =>
        Object.assign(provider.behaviour, {charges: outcome}, orders),
    );

    control('/dev/provider/hurry', {paymentId: uuid}, async ({paymentId}) => {
      const {providerRef} = await paymentById(ctx.db, paymentId);
      await provider.bank.hurryFate(providerRef);
      await sendWebhook(providerRef);
      return {};
    });

    // Money for any charge, however old: the way to try a late or doubled PIX.
    control('/dev/provider/pay', {paymentId: uuid}, async ({paymentId}) => {
      const {providerRef} = await paymentById(ctx.db, paymentId);
      const endToEndId = await provider.bank.pay(providerRef);
      await sendWebhook(providerRef);
      return {endToEndId};
    });
  };
