import type pg from 'pg';
import type {Handed} from '../../server/src/context';
import {buildServer} from '../../server/src/server';
import {createFakeProvider, webhookAbout} from './provider/fake-provider';

/** The real server, handed the fake provider, whose webhooks come in through the real route. */
export const buildStandInServer = (handed: Handed, store: pg.Pool) => {
  const sendWebhook = async (...chargeIds: string[]) =>
    server.app.inject({
      method: 'POST',
      url: '/webhooks/payments',
      ...webhookAbout(...chargeIds),
    });
  // Like a real provider, it does not mind a webhook that finds the server gone.
  const provider = createFakeProvider(
    store,
    handed.clock,
    (chargeId): unknown => sendWebhook(chargeId).catch(() => {}),
  );
  const server = buildServer({
    payments: provider.payments,
    payouts: provider.payouts,
    ...handed,
  });
  return {...server, provider, sendWebhook};
};

export type StandInServer = ReturnType<typeof buildStandInServer>;
