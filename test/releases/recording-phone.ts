import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { drawCargoPhoto, drawSignature } from '../../dev/demo/pictures';
import { networkTransport } from '../../src/core/transport';
import { blankDraft } from '../../src/modules/deliveries/draft/note-draft.rule';
import { draftKept, openFormChanged } from '../../src/store/drafts/drafts.slice';
import { createFakeDevice } from '../support/fake-device';
import { noteItems } from '../support/outbox-items';
import { launchPhone } from './phone';
import { BLANKS } from './secrets';

let pictureCount = 0;

const tiny = async draw =>
  sharp(await draw(++pictureCount))
    .resize(48 + pictureCount)
    .toBuffer();

/** A signed-in app that hands each of its writes, with the answer, to `record`. */
export const openRecordingPhone = async (url, caller, account, record) => {
  const device = createFakeDevice(url);
  const { upload } = device.files;
  const notedDrafts = [];
  let doomedPath = null;

  device.files.upload = async transfer => {
    const base64 = device.disk.documents.get(transfer.path).toString('base64');
    const { status, text } = await upload(transfer);
    const request = { caller, method: 'POST', path: '/media', upload: { id: transfer.id, base64 } };
    record({ ...request, status, reply: JSON.parse(text) });
    return { status, text };
  };
  const phone = await launchPhone(device, {
    send: async request => {
      const { method, body } = request;
      const path = request.url.slice(url.length);
      const answer = await networkTransport.send(request);
      if (method !== 'GET' && !path.startsWith('/auth/'))
        record({
          caller,
          method,
          path,
          body,
          status: answer.status,
          reply: JSON.parse(answer.text),
        });
      if (path !== doomedPath) return answer;
      doomedPath = null;
      device.online.set(false);
      throw new Error('The signal dropped');
    },
    openSocket: (origin, options) => {
      const sent = new Map();
      return networkTransport
        .openSocket(origin, options)
        .onAnyOutgoing((path, body) => sent.set(body.id, { path, body }))
        .on('chat:ack', reply =>
          record({ caller, method: 'EMIT', ...sent.get(reply.id), status: 200, reply }),
        );
    },
  });
  await phone.session.signIn({ email: account.email, password: account.password });
  const { media, outbox, store, sync } = phone.workspace();

  const signature = async () => media.keepPng((await tiny(drawSignature)).toString('base64'));
  const save = async (...items) => {
    await outbox.save(items.flat());
    await sync.now();
    if (device.online.get() && phone.unsentIds().length > 0)
      throw new Error(`The server did not take ${JSON.stringify(store.getState().outbox.items)}`);
  };

  return {
    ...phone,
    save,
    photo: async () => media.keep(device.pick(await tiny(drawCargoPhoto))),
    document: name =>
      media.keep({ ...device.pick(Buffer.from('%PDF-1.4\n%%EOF\n'), 'application/pdf'), name }),
    goOffline: () => device.online.set(false),
    /** The server commits the next write to this path, and the signal drops before its reply. */
    loseReplyTo: path => {
      doomedPath = path;
    },
    /** Records a stop as the phone has it: signed for, unless refused or attempted. */
    note: async (trip, stop, draft = {}) => {
      const isSigned = !['refused', 'attempted'].includes(draft.outcome);
      const proof = isSigned && { signature: await signature(), receiverName: 'Ana Conceição' };
      const { delivery } = phone.noteSetting(trip.id, stop.id);
      const items = noteItems(trip, delivery, { ...proof, ...draft });
      await save(items);
      return items.find(({ kind }) => kind === 'note');
    },
    /** Leaves the note form open and signed, as the form itself stores that. */
    leaveSignedDraft: async ({ id: tripId }, { id: deliveryId }, typed) => {
      const key = `note/${tripId}/${deliveryId}`;
      const blank = blankDraft(phone.noteSetting(tripId, deliveryId), 'delivered');
      const draft = { id: randomUUID(), ...blank, signature: await signature(), ...typed };
      store.dispatch(draftKept({ key, draft }));
      store.dispatch(
        openFormChanged([
          { name: 'Trips' },
          { name: 'TripDetail', params: { tripId } },
          { name: 'NoteForm', params: { tripId, deliveryId } },
        ]),
      );
      notedDrafts.push({ key, tripId, deliveryId, draft });
    },
    /** The phone's disk without its secrets, and what the driver saw. */
    freeze: async () => {
      await store.commit('outbox', 'drafts', 'points', 'catalog', 'chat');
      const { secret, rows, documents } = device.disk;
      const { catalog, points } = store.getState();
      const tokens = { token: 'expired', refreshToken: BLANKS.refreshToken };
      return {
        caller,
        secret: JSON.stringify({ ...JSON.parse(secret), serverUrl: BLANKS.serverUrl, tokens }),
        rows: Object.fromEntries(rows),
        documents: Object.fromEntries(
          [...documents].map(([path, bytes]) => [path, bytes.toString('base64')]),
        ),
        shownTrips: await Promise.all(Object.keys(catalog.storedRevisions).map(phone.shownTrip)),
        unsentIds: phone.unsentIds(),
        storedKinds: store.getState().outbox.items.map(({ kind }) => kind),
        unsentPoints: points.queue,
        noteDrafts: notedDrafts,
      };
    },
  };
};
