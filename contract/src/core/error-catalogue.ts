import { LIMITS } from './limits';

const error = (status: number, message: string): { status: number; message: string } => ({
  status,
  message,
});

/** Every error that the server answers with. A released code keeps its name and its status. */
export const ERRORS = {
  bad_request: error(400, 'The request cannot be read.'),
  extract_damaged: error(
    400,
    'The file is damaged, cut short or not an OpenStreetMap .osm.pbf file. Download it again.',
  ),
  extract_without_roads: error(400, 'The file, or the chosen part of it, holds no roads.'),
  invalid_input: error(400, 'A field breaks a rule.'),

  invalid_credentials: error(401, 'Invalid credentials'),
  session_expired: error(401, 'The session has ended. Sign in again.'),
  unauthorized: error(401, 'Sign in to continue.'),

  cross_origin: error(403, 'Another site may not make this request.'),
  forbidden: error(403, 'This account may not do that.'),

  file_missing: error(404, 'This file is missing from the server’s media folder.'),
  invitation_unknown: error(404, 'This invitation is mistyped, or was replaced or voided.'),
  no_such_route: error(404, 'There is no such route.'),
  not_found: error(404, 'There is no such record.'),

  active_trip_exists: error(409, 'Finish your current trip first'),
  already_closed: error(409, 'This deviation has already been closed.'),
  already_planned: error(409, 'Every invoice of this trip is on another one.'),
  attempt_required: error(409, 'Record an attempt before handing a stop back.'),
  balance_changed: error(409, 'That is not what is owed on this trip.'),
  changed_meanwhile: error(409, 'One of these stops was planned meanwhile. Try again.'),
  closing_changed: error(409, 'What came back from this trip, or where it went, has changed.'),
  code_taken: error(409, 'Another trip has this code.'),
  deliveries_pending: error(409, 'Every delivery must be resolved before the trip can end.'),
  driver_busy: error(409, 'This driver has another trip in progress.'),
  driver_changed: error(409, 'This trip is not assigned to that driver.'),
  driver_inactive: error(409, 'A deactivated driver cannot be invited.'),
  edit_conflict: error(409, 'Someone else has changed the same fields.'),
  extract_busy: error(409, 'A map extract is still being read or drawn.'),
  extract_not_estimated: error(409, 'This map extract has no estimate yet.'),
  erasure_blocked: error(
    409,
    'This person cannot be erased yet. What is held about them says why.',
  ),
  holdings_changed: error(409, 'What is held about this person has changed. Nothing was erased.'),
  id_reused: error(409, 'This id was already used for something else.'),
  import_not_ready: error(409, 'Nothing was imported. The preview says why.'),
  invitation_expired: error(409, 'This invitation has expired.'),
  invitation_used: error(409, 'This invitation has been used.'),
  invoice_resolved: error(409, 'This invoice already has a result.'),
  last_administrator: error(409, 'A company needs at least one active administrator.'),
  last_occurrence_type: error(409, 'Drivers need at least one occurrence type to choose.'),
  late_note_unseen: error(409, 'A driver has recorded this stop. Read the late note first.'),
  nothing_to_keep: error(409, 'This stop was not delivered away from its pin.'),
  plan_changed: error(409, 'These trips or their stops have changed meanwhile.'),
  nothing_to_pack: error(409, 'No invoice of this shipper and period is left to send.'),
  pack_in_progress: error(409, 'A pack for this shipper is still being made.'),
  stop_changed: error(409, 'Someone else has moved or reopened this stop.'),
  stop_return_decided: error(409, 'Goods of this stop have gone out again or back to the shipper.'),
  stop_resolved: error(409, 'The driver has recorded this stop. Reopen it to change it.'),
  taken: error(409, 'Another record has this value.'),
  too_many_regions: error(409, 'The company has as many map regions as it may.'),
  trip_already_finished: error(409, 'This trip has already been ended.'),
  trip_already_started: error(409, 'This trip has already been started.'),
  trip_cancelled: error(409, 'The trip was cancelled. The Control Tower has kept this record.'),
  trip_closed: error(409, 'This trip has finished or was cancelled.'),
  trip_full: error(409, `A trip may have at most ${LIMITS.deliveriesPerTrip} stops.`),
  trip_not_ended: error(409, 'The trip must end before it is checked in.'),
  trip_not_started: error(409, 'Start the trip first.'),
  trip_taken: error(409, 'This trip now belongs to another driver.'),

  file_removed: error(410, 'This file was removed, by an erasure or because of its age.'),

  extract_too_large: error(413, 'This map extract is too large. Get one of a smaller area.'),
  region_too_large: error(413, 'This holds too much for one region. Draw a smaller part of it.'),
  too_large: error(413, 'A JSON body may be at most 1 MB.'),
  too_many_bytes: error(413, 'This import is too large.'),
  too_many_files: error(413, 'This import has too many files.'),
  too_many_invoices: error(413, 'These are too many invoices at once. Choose a shorter period.'),
  too_many_rows: error(
    413,
    `An XLSX export holds at most ${LIMITS.xlsxExportRows} rows. Narrow the filters, or export CSV.`,
  ),

  rate_limited: error(429, 'Too many tries. Wait and try again.'),

  server_error: error(500, 'The server could not finish this. It is safe to try again.'),

  // Not 4xx: the 1.0.0 app gives up a record on those, and keeps it on these.
  app_too_old: error(503, 'This app is too old for the server. Update the app.'),
  server_too_old: error(503, 'This server is too old for the app. Update the server.'),
};

export type ErrorCode = keyof typeof ERRORS;
