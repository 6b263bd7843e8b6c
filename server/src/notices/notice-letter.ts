import type {Notice} from '@vairolar/core/api/messages/notices';
import type {Language} from '@vairolar/core/language';
import type {Settings} from '../settings';

const WORDS = {
  pt: {
    greeting: (name: string | null) => (name ? `Oi, ${name}!` : 'Oi!'),
    openTable: 'Abrir a mesa:',
    openApp: 'Os detalhes estão nos avisos do app.',
    canMute:
      'Para não receber e-mails como este, desligue o assunto em Configurações, no app.',
    cannotMute: 'Este aviso é importante, por isso sempre vai por e-mail.',
  },
  en: {
    greeting: (name: string | null) => (name ? `Hi, ${name}!` : 'Hi!'),
    openTable: 'Open the table:',
    openApp: "The details are in the app's inbox.",
    canMute:
      "To stop e-mails like this one, turn its topic off in the app's Settings.",
    cannotMute: 'This notice is important, so it is always e-mailed.',
  },
};

type Reader = {
  readerName: string | null;
  language: Language;
  tableTitle: string | null;
};

/** Plain text, so that nothing a user typed can become markup. */
export const noticeLetter = (
  {title, body, topic, tableId}: Omit<Notice, 'createdAt'>,
  {readerName, language, tableTitle}: Reader,
  settings: Settings,
) => {
  const words = WORDS[language];
  const nextStep = tableId
    ? `${words.openTable}\n${settings.PUBLIC_URL}/t/${tableId}`
    : words.openApp;
  // Mail apps dim whatever follows a line of two dashes and a space.
  const signature = [
    '-- ',
    `Vai Rolar · ${settings.COMPANY_NAME} · ${settings.COMPANY_CONTACT}`,
    topic ? words.canMute : words.cannotMute,
  ].join('\n');
  return {
    subject: tableTitle ? `${title} · ${tableTitle}` : title,
    // Someone with no name has deleted their account, and has no app to open.
    text: [words.greeting(readerName), body, readerName && nextStep, signature]
      .filter(Boolean)
      .join('\n\n'),
  };
};
