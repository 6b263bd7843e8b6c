/** On-device notifications. The server decides who is told what, and when. */
export type Notifier = {
  /** Answers an id for `cancel`. */
  schedule: (sessionId: string, when: Date) => Promise<string>;
  cancel: (id: string) => Promise<void>;
  notifyNow: (userId: string, text: string) => Promise<void>;
};
