import {createTransport} from 'nodemailer';
import type {Mail} from './ports/mail';
import type {Settings} from './settings';

// RFC 3463's statuses for a bad address or mailbox. A relay also refuses our own login or sender at this step.
const BAD_RECIPIENT = /^5\d\d[ -]5\.(1\.([1-46]|10)|2\.[12])\b/;
const BAD_RECIPIENT_IN_WORDS =
  /^5(?!.*sender address).*(unknown user|user unknown|no such user|unrouteable)/i;

const isRefusedRecipient = (error: unknown) => {
  const {command, response = ''} = error as {
    command?: string;
    response?: string;
  };
  return (
    command === 'RCPT TO' &&
    (BAD_RECIPIENT.test(response) || BAD_RECIPIENT_IN_WORDS.test(response))
  );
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
