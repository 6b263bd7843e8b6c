import type {LegalText} from './legal-text';

export const termsOf = (company: string, contact: string): LegalText => ({
  pt: {
    title: 'Termos de uso',
    intro: `O Vai Rolar, serviço de ${company}, aproxima quem joga e quem mestra RPG de mesa no Brasil. É só para quem tem 18 anos ou mais. Ao entrar, você aceita estes termos.`,
    sections: {
      'Na mesa': [
        'Quem mestra responde pela mesa, pelo que anuncia e pelos próprios impostos.',
        'Não verificamos a identidade de ninguém. No primeiro encontro, prefira um local público e avise alguém de confiança.',
        'Não repasse o endereço, o link nem as conversas de uma mesa.',
        'Assédio, ódio, conteúdo sexual, ameaças, golpes e spam são proibidos. Podemos remover conteúdo, encerrar mesas e suspender contas. A suspensão pausa os saques.',
      ],
      Pagamentos: [
        'O preço é por pessoa, por sessão. Depois de aceito, você tem 24 horas para pagar, ou a vaga é liberada. As sessões seguintes vencem 24 horas antes de começar.',
        'O valor fica retido até a sessão ser confirmada: por todos que pagaram, ou por quem mestrou, passadas 48 horas sem contestação.',
        'Você pode contestar entre o fim da sessão e a liberação. Nossa equipe ouve os dois lados e decide.',
      ],
      Reembolsos: [
        'Você recebe tudo de volta se a sessão for cancelada, ou se a mesa for encerrada ou você for removido antes de ela começar.',
        'Também recebe se pular a sessão ou sair da mesa com 24 horas ou mais de antecedência. Depois disso, ou se faltar, não há reembolso.',
        'Se o horário ou o endereço mudar depois de você pagar, dá para pular com reembolso até a sessão começar.',
      ],
      'Para quem mestra': [
        'A taxa é de 10% de cada pagamento. Mestres fundadores não pagam taxa.',
        'Os saques são por PIX ou em USDT, a partir de R$\u00a020. O USDT usa a cotação da hora do envio, e um envio não pode ser desfeito.',
        'Mudar o destino dos saques os adia por 24 horas.',
      ],
      'Seus direitos': [
        'Você pode excluir a conta quando quiser, desde que não haja pagamento retido nem contestação aberta.',
        `Vale a lei brasileira, e nada aqui reduz seus direitos de consumidor. Fale com a gente em ${contact}.`,
      ],
      Créditos: [
        'As coordenadas das cidades vêm do GeoNames (geonames.org), sob a licença CC BY 4.0, e do countries-states-cities-database, sob a ODbL.',
      ],
    },
  },
  en: {
    title: 'Terms of use',
    intro: `Vai Rolar, a service of ${company}, brings tabletop RPG players and game masters together in Brazil. It is only for people aged 18 or over. By signing in, you accept these terms.`,
    sections: {
      'At the table': [
        'A GM is responsible for their table, for what they advertise and for their own taxes.',
        'We do not verify anyone’s identity. For a first meeting, prefer a public venue and tell someone you trust.',
        'Do not pass on a table’s address, link or conversations.',
        'Harassment, hate, sexual content, threats, scams and spam are forbidden. We may remove content, close tables and suspend accounts. Suspension pauses payouts.',
      ],
      Payments: [
        'The price is per player, per session. Once accepted you have 24 hours to pay, or the seat is freed. Later sessions are due 24 hours before they start.',
        'The money is held until the session is confirmed: by everyone who paid, or by the GM once 48 hours pass with no dispute.',
        'You can open a dispute between the end of the session and the release. Our team hears both sides and decides.',
      ],
      Refunds: [
        'You get everything back if the session is cancelled, or if the table closes or you are removed before it starts.',
        'You also do if you skip the session or leave the table 24 hours or more ahead. After that, or if you are absent, there is no refund.',
        'If the time or address changes after you paid, you can skip with a refund until the session starts.',
      ],
      'For game masters': [
        'The fee is 10% of each payment. Founding GMs pay no fee.',
        'Payouts go by PIX or in USDT, from R$20. USDT uses the rate at the time of sending, and a transfer cannot be undone.',
        'Changing where payouts go delays them by 24 hours.',
      ],
      'Your rights': [
        'You can delete your account at any time, as long as no payment is held and no dispute is open.',
        `Brazilian law applies, and nothing here reduces your rights as a consumer. Write to us at ${contact}.`,
      ],
      Credits: [
        'Town coordinates come from GeoNames (geonames.org), under CC BY 4.0, and from countries-states-cities-database, under the ODbL.',
      ],
    },
  },
});
