import type {NoticeKinds} from './notice-kind';

export const ALERT_NOTICES = {
  table_alert: {
    topic: 'alerts',
    screen: 'table',
    isBulk: true,
    stillHolds: ({table}) => table.listed,
    pt: f => [
      'Abriu mesa pra você',
      `“${f.table}” tem vaga e combina com o seu alerta. Próxima sessão: ${f.when}.`,
    ],
    en: f => [
      'A table opened for you',
      `“${f.table}” has a seat and fits your alert. Next session: ${f.when}.`,
    ],
  },
} satisfies NoticeKinds;
