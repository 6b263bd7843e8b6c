import type {NoticeKinds} from './notice-kind';

export const PAYOUT_NOTICES = {
  payout_sent: {
    topic: 'payments',
    screen: 'payouts',
    pt: ({amount}) => ['Saque enviado', `Seu saque de ${amount} foi enviado.`],
    en: ({amount}) => [
      'Payout sent',
      `Your payout of ${amount} has been sent.`,
    ],
  },
  payout_failed: {
    topic: null,
    screen: 'payouts',
    pt: ({amount}) => [
      'O saque não foi feito',
      `Seu saque de ${amount} foi recusado e o valor voltou para o saldo disponível. Confira sua chave ou carteira e tente de novo.`,
    ],
    en: ({amount}) => [
      'Your payout failed',
      `Your payout of ${amount} was refused, and the money is back in your available balance. Check your key or wallet and try again.`,
    ],
  },
  destination_changed: {
    topic: null,
    screen: 'payouts',
    pt: ({note, due}) => [
      'O destino dos seus saques mudou',
      `Seus saques agora vão para ${note}. Por segurança, nada será enviado até ${due}. Se não foi você, saia de todos os aparelhos, entre de novo e corrija o destino antes disso. Se não conseguir, ou se seu perfil ou saldo tiver sumido, escreva logo para o nosso contato.`,
    ],
    en: ({note, due}) => [
      'Your payout destination changed',
      `Your payouts now go to ${note}. For safety, nothing is sent until ${due}. If this was not you, sign out everywhere, sign in again and correct the destination before then. If you cannot, or your profile or balance is gone, write to our contact address at once.`,
    ],
  },
  last_payout_failed: {
    topic: null,
    screen: 'payouts',
    pt: ({amount}) => [
      'Seu último saque foi recusado',
      `O saque de ${amount} foi recusado depois que você excluiu a conta. O dinheiro continua seu: escreva deste e-mail para o contato abaixo com uma chave PIX ou carteira USDT, e enviamos de novo.`,
    ],
    en: ({amount}) => [
      'Your last payout was refused',
      `The payout of ${amount} was refused after you deleted your account. The money is still yours: write from this address to the contact below with a PIX key or USDT wallet, and we will send it again.`,
    ],
  },
  last_payout_redirected: {
    topic: null,
    screen: 'payouts',
    pt: ({note, due}) => [
      'Seu último saque tem um novo destino',
      `Nossa equipe vai enviar seu saldo para ${note}. Por segurança, nada sai até ${due}. Se você não pediu isso, avise antes pelo contato abaixo.`,
    ],
    en: ({note, due}) => [
      'Your last payout has a new destination',
      `Our team will send your balance to ${note}. For safety, nothing is sent until ${due}. If you did not ask for this, tell the contact below before then.`,
    ],
  },
} satisfies NoticeKinds;
