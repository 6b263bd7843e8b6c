import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import type {Letter} from '../../server/src/ports/mail';

const MAX_KEPT = 20_000;

/** An SMTP server on loopback that keeps what it is sent, newest first. Port 0 is any free one. */
export const startMailCatcher = async (
  onLetter?: (letter: Letter) => void,
  port = 0,
) => {
  const letters: Letter[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    greetingDelay: 0,
    closeTimeout: 100,
    onData: (stream, {envelope}, done) =>
      simpleParser(stream).then(({subject = '', text = ''}) => {
        for (const {address} of envelope.rcptTo) {
          const letter = {to: address, subject, text};
          letters.unshift(letter);
          onLetter?.(letter);
        }
        letters.splice(MAX_KEPT);
        done();
      }, done),
  });
  // A sender that dies mid-letter is no reason to stop.
  smtp.on('error', () => {});
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    letters,
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    stop: () => new Promise<void>(resolve => smtp.close(resolve)),
  };
};

export const codeIn = (letter: Letter | undefined) =>
  /^\d{6}\b/.exec(letter?.subject ?? '')?.[0];
