import type { TapHistory } from '@haulnote/contract/arrivals/tap.rule';
import { sql } from 'kysely';
import { asInstant } from '../stops';

const SITE_ID = sql`(select site_id from deliveries where id = delivery_id)`;

/** For a row of `trips` and its present driver. Null without a tap. Nothing is dated after its receipt. */
export const TAP_HISTORY = sql<TapHistory | null>`(
  select json_build_object(
    'taps', json_agg(json_build_object(
      'id', id, 'type', type, 'deliveryId', delivery_id, 'siteId', ${SITE_ID}, 'at', ${asInstant('tapped')},
      'serverAt', ${asInstant('server_at')}
    ) order by received_at),
    'notes', array(
      select json_build_object('deliveryId', delivery_id, 'siteId', ${SITE_ID}, 'at', ${asInstant('saved')})
      from delivery_notes, least(created_at, received_at) saved where trip_id = trips.id
    ))
  from stop_taps, least(at, received_at) tapped
  where trip_id = trips.id and driver_id = trips.driver_id and flag is null
  having count(*) > 0
)`;
