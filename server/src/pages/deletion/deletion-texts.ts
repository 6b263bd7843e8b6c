import type {Bilingual} from '@vairolar/core/language';

const pt = {
  title: 'Excluir conta',
  intro:
    'Digite o e-mail da sua conta do Vai Rolar. A gente envia um código e mostra o que vai acontecer antes de você confirmar.',
  sent: (email: string) => `Enviamos um código de seis dígitos para ${email}.`,
  email: 'E-mail',
  code: 'Código',
  send: 'Enviar código',
  goOn: 'Continuar',
  again: 'Pedir outro código',
  privacy: 'O que é apagado e o que fica',
  blocked: 'Ainda não dá para excluir',
  session: (when: string) => `Sessão de ${when}`,
  contact: 'Fale com a gente',
  held_payment: 'Pagamento retido',
  open_dispute: 'Contestação aberta',
  sure: (email: string) => `Excluir a conta de ${email}?`,
  effects: [
    'Seu perfil, sua foto, seus endereços e seus avisos são apagados.',
    'Suas mensagens ficam nos chats, como “Usuário excluído”.',
    'Os registros de pagamentos ficam, sem seu nome nem seu e-mail.',
  ],
  openTables: (count: number) =>
    count === 1
      ? 'Sua mesa é encerrada.'
      : `Suas ${count} mesas são encerradas.`,
  seats: (count: number) =>
    count === 1 ? 'Sua vaga é liberada.' : `Suas ${count} vagas são liberadas.`,
  payout: (amount: string, to: string) =>
    `Seu saldo de ${amount} vai para ${to}.`,
  askDestination: (amount: string) =>
    `Você tem ${amount} de saldo. Diga para onde a gente envia.`,
  kind: 'Onde receber',
  choose: 'Escolha',
  kinds: {
    cpf: 'PIX: CPF',
    cnpj: 'PIX: CNPJ',
    phone: 'PIX: celular',
    email: 'PIX: e-mail',
    random: 'PIX: chave aleatória',
    usdt: 'USDT (TRC-20 ou ERC-20)',
  },
  destination: 'Chave PIX ou endereço da carteira',
  suspended:
    'Excluir a conta não encerra a suspensão: os saques continuam pausados, e este e-mail não cria outra conta por dois anos.',
  final: 'Não dá para desfazer.',
  confirm: 'Excluir para sempre',
  deleted: {
    title: 'Conta excluída',
    text: 'Valeu por jogar com a gente. Se houver um saque ou reembolso a caminho, seu e-mail é apagado assim que ele terminar.',
  },
  noAccount: {
    title: 'Nada para excluir',
    text: 'Não existe conta com esse e-mail.',
  },
};

export const DELETION_TEXTS: Bilingual<typeof pt> = {
  pt,
  en: {
    title: 'Delete account',
    intro:
      'Enter your Vai Rolar account’s e-mail. We’ll send you a code, and show what will happen before you confirm.',
    sent: email => `We sent a six-digit code to ${email}.`,
    email: 'E-mail',
    code: 'Code',
    send: 'Send code',
    goOn: 'Continue',
    again: 'Ask for another code',
    privacy: 'What is erased and what stays',
    blocked: 'Your account can’t be deleted yet',
    session: when => `Session on ${when}`,
    contact: 'Contact us',
    held_payment: 'Held payment',
    open_dispute: 'Open dispute',
    sure: email => `Delete the account of ${email}?`,
    effects: [
      'Your profile, photo, addresses and notices are erased.',
      'Your messages stay in chats, as “Deleted user”.',
      'Payment records stay, without your name or e-mail.',
    ],
    openTables: count =>
      count === 1 ? 'Your table closes.' : `Your ${count} tables close.`,
    seats: count =>
      count === 1 ? 'Your seat is freed.' : `Your ${count} seats are freed.`,
    payout: (amount, to) => `Your balance of ${amount} goes to ${to}.`,
    askDestination: amount =>
      `You have a balance of ${amount}. Tell us where to send it.`,
    kind: 'Where to get paid',
    choose: 'Choose',
    kinds: {
      cpf: 'PIX: CPF',
      cnpj: 'PIX: CNPJ',
      phone: 'PIX: mobile number',
      email: 'PIX: e-mail',
      random: 'PIX: random key',
      usdt: 'USDT (TRC-20 or ERC-20)',
    },
    destination: 'PIX key or wallet address',
    suspended:
      'Deleting the account does not end its suspension: payouts stay paused, and this e-mail cannot sign up again for two years.',
    final: 'This cannot be undone.',
    confirm: 'Delete for good',
    deleted: {
      title: 'Account deleted',
      text: 'Thanks for playing with us. If a payout or refund is on its way, your e-mail is erased as soon as it is done.',
    },
    noAccount: {
      title: 'Nothing to delete',
      text: 'There is no account with that e-mail.',
    },
  },
};
