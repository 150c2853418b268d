import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useWorkspace } from '../../../shared/app.context';
import { PhotoGrid } from '../../../shared/components/photo-grid.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout } from '../../../shared/theme';
import { Button } from '../../../shared/ui/button.component';
import { Text } from '../../../shared/ui/text.component';
import { DraftMark, SyncBadge } from '../../sync';
import { stubsText } from '../stubs.locales';

/** What was added to a note after it was saved, and its own driver's way to add more. */
export const NoteAdditions = ({ note, tripId }: { note: Note; tripId: string }): ReactNode => {
  const t = useText(stubsText);
  const format = useFormat();
  const navigation = useNavigation();
  const { driverId } = useWorkspace();
  const { additions = [] } = note;
  const last = additions[additions.length - 1];
  return (
    <>
      {last && (
        <View style={layout.stack}>
          <View style={layout.wrap}>
            <Text variant="label">{t('addedLater')}</Text>
            <SyncBadge recordId={last.id} />
            <Text variant="meta">{format.dateTime(last.createdAt)}</Text>
          </View>
          <PhotoGrid photos={additions.map(({ storageKey }) => storageKey)} />
        </View>
      )}
      <DraftMark draftKey={`addition/${note.id}`} />
      {note.driverId === driverId && (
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
