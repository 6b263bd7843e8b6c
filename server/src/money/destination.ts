import {networkOf} from '@vairolar/core/rules/payouts';
import type {Row} from '../db/connection';
import {reason, Refusal} from '../rules/refusal';

export const DESTINATION_FIELDS = [
  'payoutMethod',
  'pixKeyKind',
  'pixKey',
  'usdtAddress',
] as const;

type DestinationFields = Pick<
  Row<'wallets'>,
  (typeof DESTINATION_FIELDS)[number]
>;

const NO_DESTINATION = reason(
  409,
  'no_destination',
  'Cadastre uma chave PIX ou uma carteira USDT para receber seu saldo.',
  'Add a PIX key or a USDT wallet to receive your balance.',
);

const hintOf = (destination: string) =>
  destination.includes('@')
    ? destination.replace(/^(.).*@/, '$1•••@')
    : `•••${destination.slice(-4)}`;

/** Where a wallet's payouts go now: in full, and as history shows it. */
export const destinationOf = (wallet: DestinationFields) => {
  const method = wallet.payoutMethod;
  const destination = method === 'pix' ? wallet.pixKey : wallet.usdtAddress;
  if (!method || !destination) {
    throw new Refusal(NO_DESTINATION);
  }
  const network = method === 'usdt' ? networkOf(destination) : null;
  return {
    destination,
    shown: {method, network, destinationHint: hintOf(destination)},
  };
};
