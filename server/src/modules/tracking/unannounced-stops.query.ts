import { findMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Database } from '../../core/database/database';
import { IS_SHOWN_REVISION } from '../stops';

interface StopOnTrip {
  deliveryId: string;
  companyId: string;
  tripId: string;
  revisionNumber: number;
}

interface Row extends StopOnTrip {
  country: string;
  phone: string;
  /** The contact that the same customer's message on this trip went by. */
  announcedPhone: string | null;
}

/** The pending stops of running trips whose present receiver has had no message about that trip. */
export const loadUnannouncedStops = async (
  db: Database,
  whichTrips: Expression<SqlBool>,
): Promise<(StopOnTrip & { hasMobile: boolean })[]> => {
  const { rows } = await sql<Row>`
    select deliveries.id as delivery_id, trips.company_id, trips.id as trip_id,
      shown_revision as revision_number, country, stop_revisions.phone, announced.phone as announced_phone
    from companies
    join trips on trips.company_id = companies.id and trips.status = 'in_progress'
    join deliveries on deliveries.trip_id = trips.id and deliveries.status = 'pending'
    join stop_revisions on ${IS_SHOWN_REVISION}
    left join tracking_messages message on message.delivery_id = deliveries.id and message.trip_id = trips.id
    left join stop_revisions announced on announced.delivery_id = deliveries.id
      and announced.number = message.revision_number and announced.customer_id = stop_revisions.customer_id
    where sends_tracking_links and ${whichTrips}
      and stop_revisions.phone <> coalesce(announced.phone, '')`.execute(db);
  return rows.flatMap(({ country, phone, announcedPhone, ...stop }) => {
    const mobile = findMobileNumber(phone, country);
    const isAnnounced = announcedPhone && findMobileNumber(announcedPhone, country) === mobile;
    return isAnnounced ? [] : { ...stop, hasMobile: Boolean(mobile) };
  });
};
