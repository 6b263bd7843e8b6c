export type Letter = {to: string; subject: string; text: string};

export type Mail = {
  /** `refused` is final, such as an unknown mailbox. A failure worth retrying throws. */
  send: (letter: Letter) => Promise<'sent' | 'refused'>;
};
