/** Columns of one table in which someone may have typed another person's details. */
export interface TypedText {
  table: string;
  text?: string[];
  /** JSON columns, with the keys beneath which the typed text lies. */
  json?: Record<string, string[]>;
  /** SQL for all of that text, where this is much quicker than reading the whole columns. */
  excerpt?: string;
  /** The columns with the ids of what a row is about. They tell whether it is a person's own. */
  about: string[];
  /** SQL for the stop that shows a row, and for its trip. */
  stop?: string;
  trip?: string;
  /** A proof prints it. */
  isPrinted?: true;
  /** What a source last said. It gets no marker, so that saying it again is a conflict and not a correction. */
  isSaid?: true;
}

const OF_STOP = { about: ['delivery_id'], stop: 'delivery_id' };
const OF_TRIP = { about: ['trip_id'], trip: 'trip_id' };
const OF_VISIT = { about: ['trip_id', 'delivery_id'], trip: 'trip_id' };
const OF_NOTE: Omit<TypedText, 'table'> = {
  about: ['note_id'],
  stop: '(select delivery_id from delivery_notes where delivery_notes.id = note_id)',
  isPrinted: true,
};

/** A column that people type into belongs here, or an erasure will not reach it. */
export const TYPED_TEXTS: readonly TypedText[] = [
  { table: 'sites', text: ['instructions'], about: ['id'] },
  { table: 'sheet_entries', json: { said: ['instructions'] }, about: ['subject_id'], isSaid: true },
  { table: 'stop_revisions', text: ['instructions', 'reference'], ...OF_STOP },
  {
    table: 'stop_revisions',
    json: { invoices: ['remark'] },
    excerpt: `jsonb_path_query_array(invoices, '$[*].remark')::text`,
    isPrinted: true,
    ...OF_STOP,
  },
  {
    table: 'stop_sources',
    text: ['lookup_key'],
    json: { said: ['instructions', 'remark', 'reference', 'lookupKey'] },
    isSaid: true,
    ...OF_STOP,
  },
  {
    table: 'delivery_notes',
    text: ['text'],
    json: { entered_by_office: ['reason'] },
    about: OF_VISIT.about,
    stop: 'delivery_id',
    isPrinted: true,
  },
  { table: 'attachments', text: ['name'], ...OF_NOTE },
  { table: 'note_additions', json: { entered_by_office: ['reason'] }, ...OF_NOTE },
  { table: 'note_standings', text: ['reason'], ...OF_NOTE },
  { table: 'trip_corrections', text: ['reason'], ...OF_TRIP },
  { table: 'journey_events', text: ['note'], json: { correction: ['reason'] }, ...OF_TRIP },
  { table: 'expenses', text: ['note', 'review_comment'], json: { original: ['note'] }, ...OF_TRIP },
  { table: 'advances', text: ['note'], ...OF_TRIP },
  { table: 'check_ins', text: ['comment'], ...OF_VISIT },
  { table: 'deviations', text: ['closing_comment'], json: { context: ['comment'] }, ...OF_VISIT },
  { table: 'chat_messages', text: ['body'], about: ['conversation_id', 'author_id'] },
  {
    table: 'client_writes',
    json: { answer: ['body'] },
    excerpt: `answer #>> '{reply,body}'`,
    about: ['account_id'],
  },
  {
    table: 'audited_events',
    json: { changes: ['reason', 'comment', 'note', 'instructions', 'reference', 'invoices'] },
    about: ['trip_id', 'stop_ids[1]'],
  },
];
