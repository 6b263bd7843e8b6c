export type Letter = {
  /** The same for each try, so that a mailbox can tell a second copy. */
  id?: string;
  to: string;
  subject: string;
  text: string;
};

export type Mail = {
  /** `refused` is final, such as an unknown mailbox. A failure worth retrying throws. */
  send: (letter: Letter) => Promise<'sent' | 'refused'>;
};
