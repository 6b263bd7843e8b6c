import Conversation from '~/screens/Chat/Conversation';
import type {ScreenProps} from '~/types/routes';

// Keyed, so that one table's messages and draft never carry over to another's.
const Chat = ({route: {params}}: ScreenProps<'Chat'>) => (
  <Conversation key={params.tableId} tableId={params.tableId} />
);

export default Chat;
