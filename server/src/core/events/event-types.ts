import type { AuditAction } from '@haulnote/contract/audit/audit-action';
import type { Topic } from '@haulnote/contract/core/live';

/** What follows from an event of one type. The page of each trip that shows it reloads in any case. */
interface Consequences {
  /** Each trip that shows the event gets a new revision, and the ERP feed and its drivers are told. */
  changesTrips?: true;
  /** No other trip can have held its stops, so none is looked for. */
  hasNewStops?: true;
  /** The Tower's further topics. */
  topics?: readonly (Topic | ((subjectId: string) => Topic))[];
}

/** The office's changes, which the audit trail lists. */
const AUDITED_TYPES = {
  'trip.created': { changesTrips: true },
  'trip.updated': { changesTrips: true },
  'trip.corrected': { changesTrips: true },
  'trip.ended': { changesTrips: true },
  'trip.reassigned': { changesTrips: true },
  'trip.cancelled': { changesTrips: true, topics: ['returned-stops'] },
  'stop.created': { changesTrips: true },
  'stop.entered': { changesTrips: true, topics: ['returned-stops'] },
  'stop.stub_attached': { changesTrips: true },
  'stop.updated': { changesTrips: true, topics: ['returned-stops'] },
  'stop.moved': { changesTrips: true, topics: ['returned-stops'] },
  'stop.removed': { changesTrips: true, topics: ['returned-stops'] },
  'stop.cancelled': { changesTrips: true, topics: ['returned-stops'] },
  'stop.reactivated': { changesTrips: true, topics: ['returned-stops'] },
  'stop.reopened': { changesTrips: true, topics: ['returned-stops'] },
  'stop.made_to_stand': { changesTrips: true, topics: ['returned-stops'] },
  'invoice.updated': { topics: ['shippers'] },
  'invoice.removed': {},
  'pack.created': {},
  'import.created': {},
  'expense.approved': { changesTrips: true, topics: ['expenses'] },
  'expense.rejected': { changesTrips: true, topics: ['expenses'] },
  'expense.corrected': { changesTrips: true, topics: ['expenses'] },
  'advance.created': { changesTrips: true },
  'advance.removed': { changesTrips: true },
  'payment.created': { changesTrips: true },
  'payment.removed': { changesTrips: true },
  'check_in.created': { changesTrips: true },
  'check_in.corrected': { changesTrips: true },
  'return.sent_again': { changesTrips: true, topics: ['returned-stops'] },
  'return.sent_back': { changesTrips: true, topics: ['returned-stops'] },
  'return.reopened': { changesTrips: true, topics: ['returned-stops'] },
  'journey_event.created': { changesTrips: true },
  'journey_event.corrected': { changesTrips: true },
  'journey_event.removed': { changesTrips: true },
  'deviation.closed': { topics: ['deviations'] },
  'driver.created': { topics: ['accounts'] },
  'driver.updated': { topics: ['accounts', 'trips'] },
  'driver.deactivated': { topics: ['accounts'] },
  'driver.reactivated': { topics: ['accounts'] },
  'driver.password_reset': { topics: ['accounts'] },
  'driver.invited': { topics: ['accounts'] },
  'driver.invitation_sent': { topics: ['accounts'] },
  'driver.invitation_accepted': { topics: ['accounts'] },
  'operator.created': { topics: ['accounts'] },
  'operator.updated': { topics: ['accounts'] },
  'operator.deactivated': { topics: ['accounts'] },
  'operator.reactivated': { topics: ['accounts'] },
  'operator.password_reset': { topics: ['accounts'] },
  'vehicle.created': { topics: ['vehicles'] },
  'vehicle.updated': { changesTrips: true, topics: ['vehicles'] },
  'customer.created': { topics: ['customers'] },
  'customer.updated': { changesTrips: true, topics: ['customers'] },
  'site.created': { topics: ['customers'] },
  'site.updated': { topics: ['customers'] },
  'shipper.created': { topics: ['shippers'] },
  'shipper.updated': { changesTrips: true, topics: ['shippers'] },
  'map_region.drawing_started': {},
  'map_region.updated': { topics: ['map-regions'] },
  'map_region.removed': { topics: ['map-regions'] },
  'occurrence_type.created': { topics: ['occurrence-types'] },
  'occurrence_type.updated': { topics: ['occurrence-types'] },
  'company.created': {},
  'company.updated': { changesTrips: true, topics: ['company'] },
  'company_key.created': { topics: ['company-keys'] },
  'company_key.revoked': { topics: ['company-keys'] },
  'person.exported': {},
  'person.erased': {
    changesTrips: true,
    topics: [
      'company',
      'accounts',
      'customers',
      'conversations',
      'deviations',
      'expenses',
      'returned-stops',
      'tasks',
    ],
  },
} as const satisfies Partial<Record<AuditAction, Consequences>>;

const conversationTopic = (driverId: string): Topic => `conversation:${driverId}`;

const UNAUDITED_TYPES = {
  // What drivers record. One that arrived too late to take effect has its flag in `changes`.
  'start.recorded': { changesTrips: true },
  'end.recorded': { changesTrips: true },
  'odometer.recorded': { changesTrips: true },
  'note.recorded': { changesTrips: true },
  'hand_back.recorded': { changesTrips: true },
  'load_check.recorded': { changesTrips: true },
  'journey_event.recorded': { changesTrips: true },
  'expense.recorded': { changesTrips: true, topics: ['expenses'] },
  'trip.stop_tapped': { changesTrips: true },
  'problem_report.recorded': { changesTrips: true },
  'note.added_to': { changesTrips: true },
  'note.acceptance_changed': { changesTrips: true },
  'note.arrival_inferred': { changesTrips: true },

  // The writers of stops record these, one for each trip. An audited event may say who asked and why.
  'stops.added': { changesTrips: true, hasNewStops: true, topics: ['returned-stops'] },
  /** A note stood on an older revision, and what the newest one adds became this stop. */
  'stops.rest_added': { changesTrips: true, hasNewStops: true, topics: ['returned-stops'] },
  'stops.placed': { changesTrips: true, topics: ['returned-stops'] },
  'stops.updated': { changesTrips: true, topics: ['returned-stops'] },
  'stops.renumbered': { changesTrips: true },
  'stops.returned': { changesTrips: true, topics: ['returned-stops'] },
  /** Their site's receiving hours, which are no part of a revision. */
  'stops.hours_changed': { changesTrips: true },

  /** Stands for all that happened to a trip before its database had events. */
  'trip.carried_over': { changesTrips: true },

  /** A plan added customers and sites, or told more of known ones. */
  'company.sites_planned': { topics: ['customers'] },
  'site.pin_learned': { topics: ['customers'] },
  'company.shippers_planned': { topics: ['shippers'] },

  'map_region.drawn': { topics: ['map-regions'] },
  'map_extract.discarded': { topics: ['map-regions'] },

  'vehicle.odometer_changed': { changesTrips: true, topics: ['vehicles'] },
  'deviation.raised': { topics: ['deviations'] },
  'deviation.revised': { topics: ['deviations'] },
  'conversation.message_sent': { topics: ['conversations', conversationTopic] },
  'conversation.read_by_tower': { topics: ['conversations', conversationTopic] },
  'conversation.read_by_driver': { topics: [conversationTopic] },
} as const satisfies Record<string, Consequences>;

export type EventType = keyof typeof AUDITED_TYPES | keyof typeof UNAUDITED_TYPES;

export const EVENT_TYPES: Record<EventType, Consequences> = {
  ...AUDITED_TYPES,
  ...UNAUDITED_TYPES,
};

export const isAudited = (type: EventType): boolean => type in AUDITED_TYPES;

export type OneStopEventType = Extract<EventType, `stop.${string}`>;

type SubjectOfRecord<Type> = Type extends `${infer Subject}.recorded` ? Subject : never;

/** The kinds of record that a driver sends about a trip. */
export type RecordSubject = SubjectOfRecord<EventType>;
