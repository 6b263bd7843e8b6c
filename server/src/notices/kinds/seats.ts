import type {NoticeKinds} from './notice-kind';

export const SEAT_NOTICES = {
  request_received: {
    topic: 'requests',
    screen: 'manage_table',
    pt: f => ['Novo pedido de vaga', `${f.actor} quer jogar em “${f.table}”.`],
    en: f => ['New seat request', `${f.actor} wants to play at “${f.table}”.`],
  },
  request_accepted: {
    topic: 'requests',
    screen: 'table',
    pt: f => [
      'Pedido aceito!',
      f.due
        ? `Pague ${f.amount} até ${f.due} para garantir sua vaga em “${f.table}”.`
        : `A vaga em “${f.table}” é sua. Dê um oi no chat da mesa.`,
    ],
    en: f => [
      'Request accepted!',
      f.due
        ? `Pay ${f.amount} by ${f.due} to secure your seat at “${f.table}”.`
        : `The seat at “${f.table}” is yours. Say hello in the table's chat.`,
    ],
  },
  request_declined: {
    topic: 'requests',
    screen: 'my_tables',
    pt: f => [
      'Não foi desta vez',
      `Seu pedido para “${f.table}” não foi aceito.`,
    ],
    en: f => [
      'Not this time',
      `Your request for “${f.table}” was not accepted.`,
    ],
  },
  request_expired: {
    topic: 'requests',
    screen: 'table',
    pt: f => [
      'Pedido sem resposta',
      `Seu pedido para “${f.table}” ficou 14 dias sem resposta e foi encerrado.`,
    ],
    en: f => [
      'Request unanswered',
      `Your request for “${f.table}” ended after 14 days with no answer.`,
    ],
  },
  waitlist_offer: {
    topic: 'requests',
    screen: 'table',
    pt: f => [
      'Abriu vaga!',
      `Chegou sua vez na lista de espera de “${f.table}”. Seu pedido já está com o mestre.`,
    ],
    en: f => [
      'A seat opened!',
      `It is your turn on the waiting list of “${f.table}”. Your request is with the GM.`,
    ],
  },
  player_left: {
    topic: 'requests',
    screen: 'manage_table',
    pt: f => ['Abriu uma vaga', `${f.actor} saiu de “${f.table}”.`],
    en: f => ['A seat opened', `${f.actor} left “${f.table}”.`],
  },
  seat_removed: {
    topic: 'requests',
    screen: 'my_tables',
    pt: f => [
      'Sua vaga foi encerrada',
      `O mestre encerrou sua vaga em “${f.table}”.`,
    ],
    en: f => ['Your seat has ended', `The GM ended your seat at “${f.table}”.`],
  },
  seat_lapsed: {
    topic: 'payments',
    screen: 'table',
    pt: f => [
      'Sua vaga expirou',
      `O pagamento de “${f.table}” não chegou a tempo e a vaga foi liberada.`,
    ],
    en: f => [
      'Your seat lapsed',
      `The payment for “${f.table}” did not arrive in time, and the seat was freed.`,
    ],
  },
  player_lapsed: {
    topic: 'payments',
    screen: 'manage_table',
    pt: f => [
      'Vaga liberada',
      `${f.actor} não pagou a tempo e perdeu a vaga em “${f.table}”.`,
    ],
    en: f => [
      'Seat freed',
      `${f.actor} did not pay in time and lost the seat at “${f.table}”.`,
    ],
  },
  table_closed: {
    topic: 'sessions',
    screen: 'my_tables',
    pt: f => [
      'Mesa encerrada',
      `“${f.table}” foi encerrada e não terá novas sessões.`,
    ],
    en: f => [
      'Table closed',
      `“${f.table}” was closed and will have no more sessions.`,
    ],
  },
  place_changed: {
    topic: 'sessions',
    screen: 'table',
    pt: f => [
      'A mesa mudou de lugar',
      `Veja no app onde “${f.table}” vai acontecer. Se você já pagou, pode pular a sessão com reembolso até ela começar.`,
    ],
    en: f => [
      'The table has a new place',
      `See in the app where “${f.table}” now meets. If you have paid, you can skip with a refund until the session starts.`,
    ],
  },
  link_changed: {
    topic: 'sessions',
    screen: 'table',
    pt: f => [
      'O link da mesa mudou',
      `Veja no app como entrar em “${f.table}” daqui em diante.`,
    ],
    en: f => [
      "The table's link changed",
      `See in the app how to join “${f.table}” from now on.`,
    ],
  },
  table_now_free: {
    topic: 'payments',
    screen: 'table',
    pt: f => [
      'A mesa ficou grátis',
      `“${f.table}” agora é grátis. O que já foi pago não muda.`,
    ],
    en: f => [
      'Nothing more to pay',
      `“${f.table}” is now free. What is already paid stays as it is.`,
    ],
  },
  price_changed: {
    topic: 'payments',
    screen: 'table',
    pt: f => [
      'O preço mudou',
      `“${f.table}” agora custa ${f.amount} por sessão. ${f.due ? `Pague até ${f.due} para manter sua vaga.` : 'O que já foi pago não muda.'}`,
    ],
    en: f => [
      'The price changed',
      `“${f.table}” now costs ${f.amount} a session. ${f.due ? `Pay by ${f.due} to keep your seat.` : 'What is already paid stays as it is.'}`,
    ],
  },
} satisfies NoticeKinds;
