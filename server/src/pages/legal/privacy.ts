import type {LegalText} from './legal-text';

export const privacyOf = (company: string, contact: string): LegalText => ({
  pt: {
    title: 'Privacidade',
    intro: `${company} responde pelos seus dados no Vai Rolar, um serviço só para quem tem 18 anos ou mais. Usamos esses dados para formar mesas, movimentar pagamentos e manter as pessoas seguras. Não os vendemos, e o app não tem anúncios.`,
    sections: {
      'O que guardamos': [
        'Conta: e-mail, nome, foto (sem metadados), cidade, experiência, sistemas, estilos, horários livres, preferências e último acesso.',
        'Atividade: mesas que você deslizou, pedidos, vagas, filas, presenças, histórico de sessões, mensagens e até onde você as leu, perguntas, avaliações, alertas, avisos, bloqueios, denúncias e decisões da equipe.',
        'Se alguém denunciar seu perfil, sua mesa ou uma resposta sua, guardamos uma cópia de como estava. A cópia da foto é apagada quando a denúncia é decidida.',
        'Suas mesas: textos, sessões, link, ou endereço e posição exata.',
        'Dinheiro: pagamentos, tentativas com cartão, reembolsos, contestações, saques e sua chave PIX ou carteira USDT. Dados de cartão só passam por nós a caminho do provedor de pagamentos.',
        'A posição do celular serve para buscar mesas por perto e só é guardada, com precisão de cerca de 1 km, se você salvar um alerta com distância. O endereço IP serve para limitar tentativas.',
      ],
      'Quem vê o quê': [
        'Outras pessoas veem seu nome, foto, experiência, sistemas, estilos, histórico de presença e avaliações, mas nunca seu e-mail. Quem mestra vê se os horários da mesa batem com os seus.',
        'Seus sistemas, sua cidade e seus horários livres entram em totais sem nomes, que quem mestra só vê a partir de cinco pessoas.',
        'Cada mesa tem uma página pública. Endereço, link e chat são só do grupo; o mapa mostra um ponto a uns 200 m do lugar.',
        'Quem tiver o link da sua agenda vê suas sessões, sem os endereços.',
        'Nossa equipe vê o necessário para decidir denúncias e contestações.',
        'Os provedores de pagamento e de e-mail recebem o que precisam para o serviço. O Google Maps recebe a área do mapa que você olha.',
      ],
      'Por quanto tempo': [
        'Códigos enviados por e-mail: um dia.',
        'Mesas que você deslizou: 30 dias.',
        'O acesso de um aparelho: até você sair, ou 90 dias sem uso.',
        'Avisos: 180 dias.',
        'O resto: enquanto a conta existir.',
      ],
      'Quando você exclui a conta': [
        'Apagamos na hora perfil, foto, endereços, links, alertas, avisos e bloqueios, e os textos das suas mesas, pedidos, perguntas, avaliações e contestações, com as cópias guardadas em denúncias.',
        'O e-mail e o destino dos saques são apagados assim que não houver saque ou reembolso a concluir. O texto de uma denúncia sua, depois que ela for decidida.',
        'Se a conta estiver suspensa, guardamos por até dois anos um código derivado do e-mail (um hash com chave secreta), só para impedir um novo cadastro com ele.',
        'Ficam, como “Usuário excluído”, as mensagens nos chats, as notas que você deu e os registros de sessões, pagamentos, denúncias e decisões da equipe.',
      ],
      'Seus direitos': [
        'No app, você corrige seus dados em Perfil, e os exporta ou exclui em Configurações.',
        `Para qualquer outro direito da LGPD, escreva para ${contact}.`,
      ],
    },
  },
  en: {
    title: 'Privacy',
    intro: `${company} is responsible for your data on Vai Rolar, a service only for people aged 18 or over. We use it to form tables, move payments and keep people safe. We do not sell it, and the app has no ads.`,
    sections: {
      'What we keep': [
        'Account: e-mail, name, photo (without metadata), city, experience, systems, styles, free times, preferences and last visit.',
        'Activity: swipes, requests, seats, waiting lists, attendance, your session record, messages and how far you have read them, questions, reviews, alerts, notices, blocks, reports and our team’s decisions.',
        'If someone reports your profile, your table or an answer of yours, we keep a copy of it as it was. The copy of a photo is erased once the report is decided.',
        'Your tables: texts, sessions, and the link, or the address and exact position.',
        'Money: payments, card attempts, refunds, disputes, payouts and your PIX key or USDT wallet. Card details only pass through us on their way to the payment provider.',
        'Your phone’s position is used to find tables nearby and is kept only if you save an alert with a distance, to about 1 km. Your IP address is used to limit attempts.',
      ],
      'Who sees what': [
        'Other people see your name, photo, experience, systems, styles, attendance record and reviews, but never your e-mail. A GM sees whether their table’s times fit yours.',
        'Your systems, city and free times count toward totals with no names, which GMs see only from five people up.',
        'Each table has a public page. Its address, link and chat are for its group alone; the map shows a point about 200 m from the place.',
        'Anyone with your calendar link sees your sessions, without their addresses.',
        'Our team sees what it needs to decide reports and disputes.',
        'The payment and e-mail providers get what they need for their job. Google Maps gets the area of the map that you look at.',
      ],
      'For how long': [
        'E-mailed codes: one day.',
        'Swipes: 30 days.',
        'A phone’s sign-in: until you sign out, or 90 days unused.',
        'Notices: 180 days.',
        'The rest: for as long as the account exists.',
      ],
      'When you delete your account': [
        'We erase at once your profile, photo, addresses, links, alerts, notices and blocks, and the texts of your tables, requests, questions, reviews and disputes, with any copies kept for reports.',
        'Your e-mail and payout destination are erased as soon as no payout or refund remains to be made. The text of a report of yours, after it is decided.',
        'If the account is suspended, we keep a code derived from the e-mail (a keyed hash) for up to two years, only to stop it from signing up again.',
        'What stays, as “Deleted user”, is your chat messages, the stars you gave, and the records of sessions, payments, reports and our team’s decisions.',
      ],
      'Your rights': [
        'In the app, correct your data under Profile, and export or delete it under Settings.',
        `For any other right under Brazil’s data protection law (LGPD), write to ${contact}.`,
      ],
    },
  },
});
