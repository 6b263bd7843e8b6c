import {createTransport} from 'nodemailer';
import type {Mail} from './ports/mail';
import type {Settings} from './settings';

const isRefusedRecipient = (error: unknown) => {
  const {command, responseCode = 0} = error as {
    command?: string;
    responseCode?: number;
  };
  return command === 'RCPT TO' && responseCode >= 500;
};

export const smtpMail = (settings: Settings): Mail => {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 20_000,
  });
  const from = {name: 'Vai Rolar', address: settings.MAIL_FROM};
  const domain = settings.MAIL_FROM.split('@').at(-1);
  return {
    send: async ({id, to, ...letter}) => {
      try {
        await transport.sendMail({
          ...letter,
          messageId: id && `<${id}@${domain}>`,
          from,
          to: {name: '', address: to},
        });
        return 'sent';
      } catch (error) {
        if (isRefusedRecipient(error)) {
          return 'refused';
        }
        throw error;
      }
    },
  };
};
