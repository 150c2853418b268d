export const ChatScreen = (): null => null;
