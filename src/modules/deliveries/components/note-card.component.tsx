import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { Attachment, Note } from '@haulnote/contract/deliveries/note.schema';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWorkspace } from '../../../shared/app.context';
import { MediaImage } from '../../../shared/components/media-image.component';
import { PhotoGrid } from '../../../shared/components/photo-grid.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, radius } from '../../../shared/theme';
import { Banner } from '../../../shared/ui/banner.component';
import { Button } from '../../../shared/ui/button.component';
import { Card } from '../../../shared/ui/card.component';
import { Text } from '../../../shared/ui/text.component';
import { showToast } from '../../../shared/ui/toast.component';
import { SyncBadge } from '../../sync-status';
import { StatusPill, stopChangeText } from '../../trips';
import { deliveriesText } from '../deliveries.locales';
import { stopScreenText } from '../stop-screen.locales';
import { AcceptanceStatus } from './acceptance-status.component';
import { NoteAdditions } from './note-additions.component';
import { NoteInvoices } from './note-invoices.component';

interface NoteCardProps {
  stop: Delivery;
  note: Note;
  onResend?(): void;
}

/** A saved note, read-only. */
export const NoteCard = ({ stop, note, onResend }: NoteCardProps): ReactNode => {
  const t = useText(deliveriesText);
  const term = useText(termText);
  const ofChange = useText(stopChangeText);
  const ofStop = useText(stopScreenText);
  const ofCorrection = useText(correctionText);
  const format = useFormat();
  const { media, device, driverId } = useWorkspace();
  // The server gives a driver only their own files.
  const isOwn = note.driverId === driverId;
  const attachments = isOwn ? note.attachments : [];
  const receiver = [
    note.receiverName && t('receivedBy', { name: note.receiverName }),
    note.receiverDoc,
  ]
    .filter(Boolean)
    .join(' · ');

  const openFile = ({ storageKey, mime, name }: Attachment): Promise<void> =>
    media
      .uriOf(storageKey)
      .then(uri => device.files.open(uri, { mime, name: name ?? t('file') }))
      .catch(() => showToast(t('fileUnavailable'), 'failed'));

  return (
    <Card>
      <View style={layout.wrap}>
        <StatusPill status={note.outcome} />
        {isOwn ? <SyncBadge recordId={note.id} /> : <Text variant="label">{note.driverName}</Text>}
        <Text variant="meta">{format.dateTime(note.createdAt)}</Text>
      </View>
      {note.enteredByOffice && (
        <Banner
          tone="neutral"
          icon="business-outline"
          text={`${ofCorrection('byOffice')}: ${note.enteredByOffice.reason}`}
        />
      )}
      {note.flag && <Banner tone="occurrence" text={term(`flag.${note.flag}`)} />}
      {note.missedEdit && <Banner tone="neutral" text={ofChange('kept')} />}
      <NoteInvoices stop={stop} note={note} withStubs={isOwn} />
      {note.text ? <Text>{note.text}</Text> : null}
      {note.signatureKey && !isOwn ? <Text>{ofStop('signedElsewhere')}</Text> : null}
      {note.signatureKey && isOwn ? (
        <MediaImage
          source={note.signatureKey}
          label={t('signature')}
          fit="contain"
          style={styles.signature}
        />
      ) : null}
      {receiver ? <Text>{receiver}</Text> : null}
      <PhotoGrid
        photos={attachments
          .filter(({ kind }) => kind === 'photo')
          .map(({ storageKey }) => storageKey)}
      />
      {attachments
        .filter(({ kind }) => kind === 'file')
        .map(file => (
          <Button
            key={file.id}
            variant="outline"
            icon="document-outline"
            label={file.name ?? t('file')}
            onPress={() => openFile(file)}
          />
        ))}
      <AcceptanceStatus note={note} onResend={onResend} />
      {isOwn && <NoteAdditions note={note} tripId={stop.tripId ?? note.tripId} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  signature: {
    height: 110,
    backgroundColor: palette.card,
    borderRadius: radius.group,
    borderWidth: 1,
    borderColor: palette.border,
  },
});
