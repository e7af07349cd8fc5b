import { ChatsScreen } from './ChatsScreen';
import { ConversationScreen } from './ConversationScreen';

export type Params = {
  Conversation: { id: string };
};

export const stackScreens = { Conversation: ConversationScreen };
export const tabScreens = { Chats: ChatsScreen };
