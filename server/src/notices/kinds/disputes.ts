import type {NoticeKinds} from './notice-kind';

export const DISPUTE_NOTICES = {
  dispute_opened: {
    topic: null,
    screen: 'dispute',
    pt: f => [
      'Pagamento contestado',
      `${f.actor} contestou ${f.amount} da sessão de “${f.table}” de ${f.when}. Conte a sua versão antes que a equipe decida.`,
    ],
    en: f => [
      'Payment disputed',
      `${f.actor} disputed ${f.amount} for “${f.table}” on ${f.when}. Give your side before the team decides.`,
    ],
  },
  dispute_answered: {
    topic: 'payments',
    screen: 'dispute',
    pt: f => [
      'Contestação respondida',
      `${f.actor} respondeu à sua contestação em “${f.table}”. Agora a equipe decide.`,
    ],
    en: f => [
      'Dispute answered',
      `${f.actor} answered your dispute at “${f.table}”. The team decides next.`,
    ],
  },
  dispute_released: {
    topic: null,
    screen: 'dispute',
    pt: f => [
      'Contestação decidida',
      `O pagamento de ${f.amount} de “${f.table}” foi liberado para quem mestrou. Motivo: ${f.note}`,
    ],
    en: f => [
      'Dispute decided',
      `The payment of ${f.amount} for “${f.table}” was released to the GM. Reason: ${f.note}`,
    ],
  },
  dispute_refunded: {
    topic: null,
    screen: 'dispute',
    pt: f => [
      'Contestação decidida',
      `O pagamento de ${f.amount} de “${f.table}” volta para quem pagou. Motivo: ${f.note}`,
    ],
    en: f => [
      'Dispute decided',
      `The payment of ${f.amount} for “${f.table}” goes back to the payer. Reason: ${f.note}`,
    ],
  },
  ruled_took_place: {
    topic: null,
    screen: 'inbox',
    pt: f => [
      'A equipe confirmou a sessão',
      `A equipe concluiu que a sessão de “${f.table}” de ${f.when} aconteceu. Motivo: ${f.note}`,
    ],
    en: f => [
      'The team confirmed the session',
      `The team found that the session of “${f.table}” on ${f.when} took place. Reason: ${f.note}`,
    ],
  },
  ruled_did_not_happen: {
    topic: null,
    screen: 'inbox',
    pt: f => [
      'A equipe cancelou a sessão',
      `A equipe concluiu que a sessão de “${f.table}” de ${f.when} não aconteceu. Os valores retidos voltam para quem pagou. Motivo: ${f.note}`,
    ],
    en: f => [
      'The team cancelled the session',
      `The team found that the session of “${f.table}” on ${f.when} did not take place. Held money goes back to those who paid. Reason: ${f.note}`,
    ],
  },
} satisfies NoticeKinds;
