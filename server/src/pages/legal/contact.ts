import type {LegalText} from './legal-text';

export const contactOf = (company: string, contact: string): LegalText => ({
  pt: {
    title: 'Fale com a gente',
    intro: `${company} cuida do Vai Rolar. Para dúvidas, problemas ou sugestões, escreva para ${contact} usando o e-mail da sua conta.`,
    writeToUs: 'Escrever e-mail',
    sections: {
      'Em caso de perigo': [
        'Não espere pela gente: ligue 190 (polícia) ou 192 (SAMU).',
      ],
      'Mais rápido pelo app': [
        'Pagou e a sessão não rolou? Abra Pagamentos e toque em “Relatar um problema”. O dinheiro fica retido até a gente decidir.',
        'Alguém passou dos limites? Toque em “Denunciar” no perfil, na mesa ou na mensagem. A pessoa não fica sabendo quem denunciou.',
      ],
    },
  },
  en: {
    title: 'Contact us',
    intro: `${company} runs Vai Rolar. With any question, problem or idea, write to ${contact} from your account’s e-mail.`,
    writeToUs: 'Write an e-mail',
    sections: {
      'If anyone is in danger': [
        'Don’t wait for us: call 190 (police) or 192 (ambulance).',
      ],
      'Quicker in the app': [
        'Paid for a session that didn’t happen? Open Payments and tap “Report a problem”. The money stays held until we decide.',
        'Did someone cross a line? Tap “Report” on their profile, table or message. They aren’t told who reported them.',
      ],
    },
  },
});
