import type { Fact } from '../../../store/outbox/record-kind.interface';

export const noteReceived = (noteId: string): Fact => `note-received:${noteId}`;

export const stopVisited = (deliveryId: string): Fact => `stop-visited:${deliveryId}`;

export const additionsReceived = (noteId: string): Fact => `additions-received:${noteId}`;
