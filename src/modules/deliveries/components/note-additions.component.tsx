import type { Note, NoteAddition } from '@haulnote/contract/deliveries/note.schema';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../../shared/app.context';
import { PhotoGrid } from '../../../shared/components/photo-grid.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout } from '../../../shared/theme';
import { Button } from '../../../shared/ui/button.component';
import { Text } from '../../../shared/ui/text.component';
import { DraftMark, SyncBadge } from '../../sync-status';
import { stubsText } from '../stubs.locales';

const Additions = ({
  title,
  additions,
}: {
  title: string;
  additions: NoteAddition[];
}): ReactNode => {
  const format = useFormat();
  const last = additions[additions.length - 1];
  if (!last) return null;
  return (
    <View style={layout.stack}>
      <View style={layout.wrap}>
        <Text variant="label">{title}</Text>
        <SyncBadge recordId={last.id} />
        <Text variant="meta">{format.dateTime(last.createdAt)}</Text>
      </View>
      <PhotoGrid photos={additions.map(({ storageKey }) => storageKey)} />
    </View>
  );
};

/** What was added to a note after it was saved, and its own driver's way to add more. */
export const NoteAdditions = ({ note, tripId }: { note: Note; tripId: string }): ReactNode => {
  const t = useText(stubsText);
  const ofCorrection = useText(correctionText);
  const navigation = useNavigation();
  const { driverId } = useWorkspace();
  const { additions = [] } = note;
  const own = additions.filter(({ enteredByOffice }) => !enteredByOffice);
  const ofOffice = additions.filter(({ enteredByOffice }) => enteredByOffice);
  return (
    <>
      <Additions title={t('addedLater')} additions={own} />
      <Additions title={ofCorrection('byOffice')} additions={ofOffice} />
      <DraftMark draftKey={`addition/${note.id}`} />
      {note.driverId === driverId && !note.erasedAt && (
        <Button
          variant="outline"
          icon="camera-outline"
          label={t('addToNote')}
          onPress={() => navigation.navigate('NoteAddition', { tripId, noteId: note.id })}
        />
      )}
    </>
  );
};
