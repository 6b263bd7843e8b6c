import type {NoticeKinds} from './notice-kind';

export const TRUST_NOTICES = {
  question_asked: {
    topic: 'requests',
    screen: 'questions',
    pt: f => ['Nova pergunta', `${f.actor} tem uma dúvida sobre “${f.table}”.`],
    en: f => ['New question', `${f.actor} has a question about “${f.table}”.`],
  },
  question_answered: {
    topic: 'requests',
    screen: 'questions',
    pt: f => [
      'O mestre respondeu',
      `Sua pergunta sobre “${f.table}” tem resposta.`,
    ],
    en: f => [
      'The GM answered',
      `Your question about “${f.table}” has an answer.`,
    ],
  },
} satisfies NoticeKinds;
