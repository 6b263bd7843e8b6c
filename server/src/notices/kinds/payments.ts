import {isStillOwed} from '../still-holds';
import type {NoticeKinds} from './notice-kind';

export const PAYMENT_NOTICES = {
  payment_due: {
    topic: 'payments',
    screen: 'checkout',
    stillHolds: isStillOwed,
    pt: f => [
      'Pagamento a vencer',
      `Pague ${f.amount} até ${f.due} para manter sua vaga em “${f.table}”.`,
    ],
    en: f => [
      'Payment due',
      `Pay ${f.amount} by ${f.due} to keep your seat at “${f.table}”.`,
    ],
  },
  payment_held: {
    topic: 'payments',
    screen: 'my_tables',
    pt: f => [
      'Pagamento confirmado',
      `Recebemos ${f.amount} pela sessão de “${f.table}” de ${f.when}. O mestre só recebe depois que ela acontecer.`,
    ],
    en: f => [
      'Payment confirmed',
      `We received ${f.amount} for “${f.table}” on ${f.when}. The GM gets it only after the session has taken place.`,
    ],
  },
  player_paid: {
    topic: 'payments',
    screen: 'manage_session',
    pt: f => [
      'Sessão paga',
      `${f.actor} pagou a sessão de “${f.table}” de ${f.when}.`,
    ],
    en: f => ['Session paid', `${f.actor} paid for “${f.table}” on ${f.when}.`],
  },
  payment_released: {
    topic: 'payments',
    screen: 'payouts',
    pt: f => [
      'Dinheiro liberado',
      `Você tem mais ${f.amount} para sacar, da sessão de “${f.table}” de ${f.when}.`,
    ],
    en: f => [
      'Money released',
      `You have ${f.amount} more to withdraw, from “${f.table}” on ${f.when}.`,
    ],
  },
  refund_started: {
    topic: 'payments',
    screen: 'payments',
    pt: f => [
      'Reembolso a caminho',
      `Estamos devolvendo ${f.amount} de “${f.table}”, pelo mesmo meio que você usou para pagar.`,
    ],
    en: f => [
      'Refund on its way',
      `We are returning ${f.amount} from “${f.table}”, the same way you paid.`,
    ],
  },
  refund_unused: {
    topic: 'payments',
    screen: 'payments',
    pt: f => [
      'Pagamento reembolsado',
      `Não deu para usar um pagamento de ${f.amount} para “${f.table}”. Estamos devolvendo tudo.`,
    ],
    en: f => [
      'Payment refunded',
      `We could not use a payment of ${f.amount} for “${f.table}”. We are returning all of it.`,
    ],
  },
  refunded_by_hand: {
    topic: null,
    screen: 'payments',
    pt: f => [
      'Reembolso feito por transferência',
      `Não deu para devolver ${f.amount} de “${f.table}” pelo meio que você usou para pagar, então fizemos uma transferência. Comprovante: ${f.note}`,
    ],
    en: f => [
      'Refund made by bank transfer',
      `We could not return ${f.amount} from “${f.table}” the way you paid, so we made a bank transfer. Reference: ${f.note}`,
    ],
  },
  charged_back: {
    topic: 'payments',
    screen: 'manage_session',
    pt: f => [
      'Pagamento estornado',
      `O banco de ${f.actor} estornou ${f.amount} de “${f.table}”. Esse pagamento saiu do seu saldo retido.`,
    ],
    en: f => [
      'Payment charged back',
      `${f.actor}’s bank took back ${f.amount} for “${f.table}”. That payment has left your held balance.`,
    ],
  },
} satisfies NoticeKinds;
