import type {NoticeKinds} from './notice-kind';

const ALWAYS = {topic: null, screen: 'inbox'} as const;

// None of these quotes the operator's reason, which could give away who reported.
export const MODERATION_NOTICES = {
  report_upheld: {
    ...ALWAYS,
    pt: () => [
      'Denúncia analisada',
      'A equipe analisou o que você relatou e tomou providências. Valeu por avisar.',
    ],
    en: () => [
      'Report reviewed',
      'The team looked into your report and took action. Thank you for telling us.',
    ],
  },
  report_dismissed: {
    ...ALWAYS,
    pt: () => [
      'Denúncia analisada',
      'A equipe analisou o que você relatou e não vai agir desta vez. Você pode bloquear a pessoa no perfil dela.',
    ],
    en: () => [
      'Report reviewed',
      'The team looked into your report and will not act this time. You can block the person from their profile.',
    ],
  },
  profile_cleared: {
    ...ALWAYS,
    pt: () => [
      'Nome e foto removidos',
      'A equipe removeu o nome e a foto do seu perfil por violarem os termos de uso. Você pode escolher outros.',
    ],
    en: () => [
      'Name and picture removed',
      "The team removed your profile's name and picture for breaking the terms of use. You can choose new ones.",
    ],
  },
  table_cleared: {
    topic: null,
    screen: 'manage_table',
    pt: () => [
      'Textos da mesa removidos',
      'A equipe removeu os textos de uma mesa sua por violarem os termos de uso. Edite a mesa para escrever outros.',
    ],
    en: () => [
      "Table's texts removed",
      'The team removed the texts of one of your tables for breaking the terms of use. Edit the table to write new ones.',
    ],
  },
  post_removed: {
    ...ALWAYS,
    pt: f => [
      'Conteúdo removido',
      `A equipe removeu algo que você escreveu em “${f.table}” por violar os termos de uso.`,
    ],
    en: f => [
      'Content removed',
      `The team removed something you wrote at “${f.table}” for breaking the terms of use.`,
    ],
  },
  table_taken_down: {
    ...ALWAYS,
    pt: f => [
      'A equipe encerrou sua mesa',
      `“${f.table}” foi encerrada pela equipe. As próximas sessões foram canceladas, e quem pagou recebe de volta.`,
    ],
    en: f => [
      'The team closed your table',
      `“${f.table}” was closed by the team. Its coming sessions were cancelled, and those who paid are refunded.`,
    ],
  },
  account_suspended: {
    ...ALWAYS,
    pt: () => [
      'Conta suspensa',
      'Sua conta foi suspensa por violar os termos de uso. Suas vagas em mesas foram encerradas, e o que você pagou pelas próximas sessões delas será reembolsado. Seu saldo fica guardado, com os saques pausados. Para recorrer, escreva para o nosso contato.',
    ],
    en: () => [
      'Account suspended',
      'Your account was suspended for breaking the terms of use. Any seats you had have ended, and what you paid for their coming sessions will be refunded. Your balance is kept, with payouts paused. To appeal, write to our contact address.',
    ],
  },
  account_reinstated: {
    ...ALWAYS,
    pt: () => [
      'Conta reativada',
      'A suspensão acabou. Você já pode entrar de novo.',
    ],
    en: () => [
      'Account reinstated',
      'The suspension is over. You can sign in again.',
    ],
  },
  gm_suspended: {
    topic: null,
    screen: 'table',
    pt: f => [
      'Mesa sem mestre',
      `A conta de quem mestra “${f.table}” foi suspensa. Não conte com as próximas sessões: você pode sair da mesa, e o que pagou por sessões que não acontecerem volta para você.`,
    ],
    en: f => [
      'Table without a GM',
      `The account of the GM of “${f.table}” was suspended. Do not count on its coming sessions: you can leave the table, and what you paid for sessions that do not take place comes back to you.`,
    ],
  },
  gm_reinstated: {
    topic: 'sessions',
    screen: 'table',
    pt: f => [
      'A mesa voltou',
      `A conta de quem mestra “${f.table}” foi reativada.`,
    ],
    en: f => [
      'The table is back',
      `The account of the GM of “${f.table}” was reinstated.`,
    ],
  },
  founder_marked: {
    topic: null,
    screen: 'payouts',
    pt: () => [
      'Você é mestre fundador',
      'Nos próximos pagamentos não há taxa de serviço: o valor da mesa é todo seu.',
    ],
    en: () => [
      'You are a founding member',
      "Payments from now on carry no service fee: you keep the table's full price.",
    ],
  },
  founder_unmarked: {
    topic: null,
    screen: 'payouts',
    pt: () => [
      'Sua taxa mudou',
      'Você deixou de ser mestre fundador. Os próximos pagamentos têm a taxa de serviço de 10%.',
    ],
    en: () => [
      'Your fee has changed',
      'You are no longer a founding member. Payments from now on carry the 10% service fee.',
    ],
  },
} satisfies NoticeKinds;
