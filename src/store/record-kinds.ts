// Every kind of outbox item, under the name that phones store it by. A released name never changes.
export { chatMessageKind as chat_message } from '../modules/chat/records/chat-message.kind';
export { acceptanceKind as acceptance } from '../modules/deliveries/records/acceptance.kind';
export { attachmentKind as attachment } from '../modules/deliveries/records/attachment.kind';
export { handBackKind as hand_back } from '../modules/deliveries/records/hand-back.kind';
export { noteAdditionKind as note_addition } from '../modules/deliveries/records/note-addition.kind';
export { noteKind as note } from '../modules/deliveries/records/note.kind';
export { stubKind as stub } from '../modules/deliveries/records/stub.kind';
export { expenseKind as expense } from '../modules/expenses/records/expense.kind';
export { journeyEventKind as journey_event } from '../modules/journey/records/journey-event.kind';
export { loadCheckKind as load_check } from '../modules/loading/records/load-check.kind';
export { stopTapKind as stop_tap } from '../modules/trips/records/stop-tap.kind';
export { startCorrectionKind as start_correction } from '../modules/trips/records/start-correction.kind';
export { problemReportKind as problem_report } from '../modules/problems/records/problem-report.kind';
export { tripEndKind as end } from '../modules/trips/records/trip-end.kind';
export { tripStartKind as start } from '../modules/trips/records/trip-start.kind';
