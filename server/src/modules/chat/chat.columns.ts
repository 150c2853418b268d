export const MESSAGE_COLUMNS = [
  'id',
  'conversationId',
  'seq',
  'authorRole',
  'authorName',
  'body',
  'mediaKey',
  'sentAt',
  'readAt',
] as const;

export const READ_MARK_COLUMNS = ['driverReadSeq', 'towerReadSeq'] as const;
