import {createScratchDatabase} from '../../../dev/server/database';
import {openDevStore} from '../../../dev/server/dev-store';
import {
  createFakeProvider,
  REFUSED_PIX_KEY,
  TEST_CARDS,
  webhookAbout,
} from '../../../dev/server/provider/fake-provider';
import type {Sandbox} from './sandbox-type';

const card = number => ({
  number,
  holder: 'ANA C QUEIROZ',
  expiryMonth: 8,
  expiryYear: 2040,
  securityCode: '123',
});

const openFakeSandbox = async (): Promise<Sandbox> => {
  const database = await createScratchDatabase(
    process.env.TEMPLATE_DATABASE_URL,
  );
  const store = await openDevStore(database.url);
  const {payments, payouts, bank, behaviour} = createFakeProvider(
    store,
    {now: () => new Date()},
    () => {},
  );
  return {
    payments: {
      ...payments,
      // Left alone, the fake would also play the payer of each PIX.
      createCharge: order => {
        behaviour.charges = order.method === 'pix' ? 'silent' : 'approve';
        return payments.createCharge(order);
      },
    },
    payouts,
    payPix: ({chargeId}) => bank.pay(chargeId),
    webhookAbout: async chargeId => webhookAbout(chargeId),
    cards: {
      approved: card(TEST_CARDS.approved),
      declined: card(TEST_CARDS.declined),
    },
    pixKeys: {accepted: 'mestre@example.com', refused: REFUSED_PIX_KEY},
    usdtAddresses: {
      trc20: 'T9yD14Nj9j7xAB4dbGeiX9h8unkKHxuWwb',
      erc20: '0x000000000000000000000000000000000000dEaD',
    },
    close: () => store.end().then(database.drop),
  };
};

export default openFakeSandbox;
