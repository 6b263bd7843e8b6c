import {createHmac} from 'node:crypto';

type Keyed = {settings: {SECRET_KEY: string}};

/** For codes and e-mail addresses, which are quickly guessed against a plain hash. */
export const keyedHash = ({settings}: Keyed, text: string) =>
  createHmac('sha256', settings.SECRET_KEY).update(text).digest();

/** All that is kept of the e-mail of an account that was deleted while suspended. */
export const hashOfEmail = (keyed: Keyed, email: string) =>
  keyedHash(keyed, `suspended ${email}`);
