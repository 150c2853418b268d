const contract = (file: string, type: string): string =>
  `import('@haulnote/contract/${file}').${type}`;

/**
 * The columns whose type is narrower than SQL can say: unions kept as text, and the shape of JSON.
 * Whether a column may be null, has a default or is JSON is read from the database.
 */
export const COLUMN_TYPES: Record<string, string> = {
  'acceptance_requests.state': "'waiting' | 'settled' | 'replaced'",
  'accounts.role': contract('auth/auth.schema', 'Role'),
  'attachments.kind': contract('deliveries/note.schema', 'AttachmentKind'),
  'background_tasks.access': "'operator' | 'admin'",
  'background_tasks.failure': '{ code: string; message: string }',
  'background_tasks.input': 'unknown',
  'background_tasks.progress': contract('tasks/task.schema', 'TaskProgress'),
  'background_tasks.result': 'unknown',
  'background_tasks.state': contract('tasks/task.schema', 'TaskState'),
  'chat_messages.author_role': contract('chat/chat.schema', 'AuthorRole'),
  'client_writes.answer': 'object',
  'companies.driving_rules': contract('auth/auth.schema', "Company['drivingRules']"),
  'companies.language': contract('core/language', 'Language'),
  'deliveries.return_reason': contract('deliveries/delivery.schema', 'ReturnReason'),
  'deliveries.sources': 'Record<string, string>',
  'deliveries.status': contract('deliveries/delivery.schema', 'DeliveryStatus'),
  'delivery_notes.acceptance_message': contract('deliveries/note.schema', 'MessageState'),
  'delivery_notes.acceptance_status': contract(
    'deliveries/note.schema',
    "Note['acceptanceStatus']",
  ),
  'delivery_notes.flag': contract('trips/record.schema', 'NoteFlag'),
  'delivery_notes.invoices': contract('deliveries/note.schema', 'NoteInvoice[]'),
  'delivery_notes.items': contract('deliveries/note.schema', "Note['items']"),
  'delivery_notes.names':
    "Record<'customer' | 'taxId' | 'driver' | 'trip' | 'plate', string> & { carrier?: string; timeZone?: string }",
  'delivery_notes.outcome': contract('deliveries/note.schema', 'Outcome'),
  'deviations.context': 'Record<string, unknown>',
  'deviations.kind': contract('deviations/deviation.schema', 'DeviationKind'),
  'deviations.subject': contract('deviations/deviation.schema', 'DeviationSubject'),
  'events.changes': 'Record<string, { from: unknown; to: unknown }>',
  'events.type': "import('../events/event-types').EventType",
  'expenses.category': contract('expenses/expense.schema', "Expense['category']"),
  'expenses.flag': contract('trips/record.schema', 'LateFlag'),
  'expenses.original': contract('expenses/expense.schema', 'ExpenseFacts'),
  'expenses.paid_by': contract('expenses/expense.schema', "Expense['paidBy']"),
  'expenses.review_status': contract('expenses/expense.schema', 'ReviewStatus'),
  'import_layouts.layout': contract('imports/import.schema', 'Layout'),
  'journey_events.correction': contract('journey/journey.schema', 'Correction'),
  'journey_events.flag': contract('trips/record.schema', 'LateFlag'),
  'journey_events.type': contract('journey/journey.schema', "JourneyEvent['type']"),
  'note_additions.kind': contract('deliveries/note.schema', 'AdditionKind'),
  'note_standings.former_flag': contract('trips/record.schema', 'NoteFlag'),
  'occurrence_types.group': contract('deliveries/note.schema', 'OccurrenceGroup'),
  'occurrence_types.outcomes': contract('deliveries/note.schema', 'Outcome[]'),
  'sites.address_parts': contract('deliveries/revision.schema', 'AddressParts'),
  'sites.pin_source': "'file' | 'operator' | 'learned'",
  // Days count from Sunday as 0, and times are `HH:mm` on the company's clocks.
  'sites.receiving_hours': '{ days: number[]; from: string; to: string }[]',
  'stop_invoices.outcome': contract('deliveries/note.schema', 'InvoiceOutcome'),
  'stop_revisions.address_parts': contract('deliveries/revision.schema', 'AddressParts'),
  'stop_revisions.invoices': `(Required<${contract('deliveries/revision.schema', 'RevisionInvoice')}> & { shipperId: string | null })[]`,
  'trips.status': contract('trips/trip.schema', 'TripStatus'),
};
