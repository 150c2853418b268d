import { isRead } from '@haulnote/contract/chat/chat.rule';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../../store/root.reducer';

export const selectUnread = createSelector(
  (state: RootState) => state.chat,
  chat => chat.messages.filter(message => message.authorRole === 'tower' && !isRead(message, chat)),
);
