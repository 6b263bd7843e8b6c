import type {Bilingual, Language} from '@vairolar/core/language';
import type {CodePurpose} from '../db/schema';

const PURPOSES: Record<CodePurpose, Bilingual> = {
  sign_in: {pt: 'entrar no Vai Rolar', en: 'sign in to Vai Rolar'},
  operator: {
    pt: 'entrar na operação do Vai Rolar',
    en: "open Vai Rolar's operator screen",
  },
  payout_destination: {
    pt: 'mudar o destino dos seus saques no Vai Rolar',
    en: 'change where Vai Rolar sends your payouts',
  },
  deletion: {
    pt: 'excluir sua conta do Vai Rolar',
    en: 'delete your Vai Rolar account',
  },
};

export const codeLetter = (
  code: string,
  purpose: CodePurpose,
  language: Language,
) => {
  const {pt, en} = PURPOSES[purpose];
  return {
    pt: {
      subject: `${code} é seu código do Vai Rolar`,
      text: `Use este código para ${pt}:\n\n${code}\n\nEle vale por dez minutos e funciona uma vez. Não passe para ninguém. Se não foi você que pediu, ignore este e-mail.`,
    },
    en: {
      subject: `${code} is your Vai Rolar code`,
      text: `Use this code to ${en}:\n\n${code}\n\nIt lasts ten minutes and works once. Give it to nobody. If you did not ask for it, ignore this e-mail.`,
    },
  }[language];
};
