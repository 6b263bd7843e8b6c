import {isStillOn, isTimely} from '../still-holds';
import type {NoticeKinds} from './notice-kind';

export const SESSION_NOTICES = {
  reminder_24h: {
    topic: 'reminders',
    screen: 'table',
    stillHolds: isTimely,
    pt: f => [
      'Tem sessão chegando',
      `“${f.table}” joga ${f.when}. Separe os dados!`,
    ],
    en: f => [
      'A session is coming up',
      `“${f.table}” plays on ${f.when}. Find your dice!`,
    ],
  },
  reminder_1h: {
    topic: 'reminders',
    screen: 'table',
    stillHolds: isTimely,
    pt: f => ['Está quase na hora', `“${f.table}” começa ${f.when}.`],
    en: f => ['Almost time', `“${f.table}” starts on ${f.when}.`],
  },
  sessions_added: {
    topic: 'sessions',
    screen: 'table',
    pt: f =>
      f.count > 1
        ? [
            'Novas datas',
            `“${f.table}” tem ${f.count} sessões novas, a partir de ${f.when}.`,
          ]
        : ['Nova data', `“${f.table}” tem sessão nova ${f.when}.`],
    en: f =>
      f.count > 1
        ? [
            'New dates',
            `“${f.table}” has ${f.count} new sessions, from ${f.when}.`,
          ]
        : ['New date', `“${f.table}” has a new session on ${f.when}.`],
  },
  session_moved: {
    topic: 'sessions',
    screen: 'table',
    pt: f => [
      'Sessão remarcada',
      `“${f.table}” mudou para ${f.when}${f.count > 1 ? ', e as sessões seguintes mudaram junto' : ''}. Se não puder ir, pule a sessão, mesmo que já tenha pulado a data antiga.`,
    ],
    en: f => [
      'Session moved',
      `“${f.table}” now plays on ${f.when}${f.count > 1 ? ', and the sessions after it moved too' : ''}. If you cannot come, skip it, even if you had skipped the old date.`,
    ],
  },
  duration_changed: {
    topic: 'sessions',
    screen: 'table',
    pt: f => [
      'A duração mudou',
      `A sessão de “${f.table}” de ${f.when} agora termina ${f.due}${f.count > 1 ? ', e as seguintes têm a mesma duração' : ''}.`,
    ],
    en: f => [
      'The length changed',
      `“${f.table}” on ${f.when} now ends on ${f.due}${f.count > 1 ? ', and the sessions after it are as long' : ''}.`,
    ],
  },
  session_cancelled: {
    topic: 'sessions',
    screen: 'table',
    pt: f => [
      'Sessão cancelada',
      `A sessão de “${f.table}” de ${f.when} foi cancelada${f.count > 1 ? ', assim como as seguintes' : ''}.`,
    ],
    en: f => [
      'Session cancelled',
      `The session of “${f.table}” on ${f.when} was cancelled${f.count > 1 ? ', and so were those after it' : ''}.`,
    ],
  },
  player_skipped: {
    topic: 'sessions',
    screen: 'manage_session',
    pt: f => [
      'Uma cadeira vazia',
      `${f.actor} não vai à sessão de “${f.table}” de ${f.when}.`,
    ],
    en: f => [
      'An empty chair',
      `${f.actor} is skipping “${f.table}” on ${f.when}.`,
    ],
  },
  player_returned: {
    topic: 'sessions',
    screen: 'manage_session',
    pt: f => [
      'Mudança de planos',
      `${f.actor} vai, sim, à sessão de “${f.table}” de ${f.when}.`,
    ],
    en: f => [
      'Change of plans',
      `${f.actor} is coming to “${f.table}” on ${f.when} after all.`,
    ],
  },
  out_of_sessions: {
    topic: 'sessions',
    screen: 'manage_table',
    pt: f => [
      'Mesa sem próximas datas',
      `“${f.table}” não aparece mais nas buscas. Marque novas sessões ou encerre a mesa.`,
    ],
    en: f => [
      'No dates to come',
      `“${f.table}” no longer shows in searches. Add sessions or close the table.`,
    ],
  },
  quorum_reached: {
    topic: 'sessions',
    screen: 'table',
    stillHolds: isStillOn,
    pt: f => [
      'Vai rolar!',
      `“${f.table}” fechou o mínimo de jogadores para ${f.when}.`,
    ],
    en: f => ["It's on!", `“${f.table}” has enough players for ${f.when}.`],
  },
  quorum_waived: {
    topic: 'sessions',
    screen: 'table',
    stillHolds: isStillOn,
    pt: f => [
      'Vai rolar!',
      `“${f.table}” joga ${f.when}, mesmo que não feche o mínimo de jogadores.`,
    ],
    en: f => [
      "It's on!",
      `“${f.table}” plays on ${f.when}, even if it stays below its minimum.`,
    ],
  },
  quorum_warning: {
    topic: 'sessions',
    screen: 'manage_session',
    stillHolds: isStillOn,
    pt: f => [
      'Faltam jogadores',
      `A sessão de “${f.table}” de ${f.when} está abaixo do mínimo. Ela será cancelada ${f.due}, a menos que você decida mestrar mesmo assim.`,
    ],
    en: f => [
      'Short of players',
      `“${f.table}” on ${f.when} is below its minimum. It will be cancelled on ${f.due} unless you choose to run it anyway.`,
    ],
  },
  quorum_missed: {
    topic: 'sessions',
    screen: 'table',
    pt: f => [
      'Desta vez não rolou',
      `A sessão de “${f.table}” de ${f.when} foi cancelada por falta de jogadores. Quem pagou recebe tudo de volta.`,
    ],
    en: f => [
      'Not on this time',
      `“${f.table}” on ${f.when} was cancelled for lack of players. Anyone who paid gets it all back.`,
    ],
  },
  confirm_as_gm: {
    topic: 'reminders',
    screen: 'manage_session',
    pt: f => [
      'Confirme a sessão',
      `A sessão de “${f.table}” de ${f.when} rolou? Marque a presença e confirme.`,
    ],
    en: f => [
      'Confirm the session',
      `Did “${f.table}” on ${f.when} take place? Mark attendance and confirm it.`,
    ],
  },
  confirm_as_player: {
    topic: 'payments',
    screen: 'my_tables',
    pt: f => [
      'A sessão rolou?',
      `O mestre confirmou a sessão de “${f.table}” de ${f.when}. Se houve algum problema, avise até ${f.due}; depois disso o pagamento é liberado.`,
    ],
    en: f => [
      'Did it take place?',
      `The GM confirmed “${f.table}” on ${f.when}. If something went wrong, report it by ${f.due}; after that the payment is released.`,
    ],
  },
} satisfies NoticeKinds;
