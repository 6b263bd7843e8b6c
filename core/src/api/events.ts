import type {Message} from './messages/chat';
import type {Notice} from './messages/notices';
import type {Payment} from './money/payments';

/** What the server emits over Socket.IO. */
export type ServerEvents = {
  'message.new': (message: Message) => void;
  /** This number is not for the reader: they blocked its author, or it was removed. */
  'message.hidden': (message: Pick<Message, 'tableId' | 'number'>) => void;
  'notice.new': (notice: Notice) => void;
  'payment.status': (
    payment: Pick<Payment, 'id' | 'tableId' | 'sessionId' | 'status'>,
  ) => void;
  /** The user's seat there ended, so the phone forgets the address and the chat. */
  'seat.ended': (seat: {tableId: string}) => void;
};
