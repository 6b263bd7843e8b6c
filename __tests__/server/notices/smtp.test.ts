import {once} from 'node:events';
import {SMTPServer} from 'smtp-server';
import {smtpMail} from '../../../server/src/smtp-mail';

const sendToRelayThatSays = async (responseCode, text) => {
  const relay = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, answer) =>
      answer(Object.assign(new Error(text), {responseCode})),
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  return smtpMail({
    SMTP_URL: `smtp://127.0.0.1:${relay.server.address().port}`,
    MAIL_FROM: 'avisos@example.com',
  })
    .send({to: 'ana@example.com', subject: 'Oi', text: 'Oi'})
    .finally(() => new Promise(resolve => relay.close(resolve)));
};

test.each(['5.1.1 Bad mailbox', 'Unrouteable address'])(
  '550 %s refuses a letter for good',
  async text => {
    expect(await sendToRelayThatSays(550, text)).toBe('refused');
  },
);

test.each([
  [554, '5.7.1 Relay access denied'],
  [553, '5.1.8 Sender address rejected'],
  [550, '5.1.0 Sender address rejected: User unknown'],
  [550, 'relay not permitted'],
])(
  "the relay's %d %s is a failure, so the letter is tried again",
  async (code, text) => {
    await expect(sendToRelayThatSays(code, text)).rejects.toThrow(text);
  },
);
