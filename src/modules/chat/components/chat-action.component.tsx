export const ChatAction = (): null => null;
