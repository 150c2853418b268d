import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import { useState, type ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Button } from '../../../shared/ui/button.component';
import { ConfirmSheet } from '../../../shared/ui/confirm-sheet.component';
import { stopScreenText } from '../stop-screen.locales';

export const LateNoteBanner = ({ note }: { note: Note }): ReactNode => {
  const t = useText(stopScreenText);
  const driver = note.driverName ?? t('anotherDriver');
  return <Banner tone="occurrence" text={t('lateNote', { driver })} />;
};

/** Takes the place of Record delivery on a stop with a late note, and asks first. */
export const RecordAgain = ({ note, onRecord }: { note: Note; onRecord(): void }): ReactNode => {
  const t = useText(stopScreenText);
  const term = useText(termText);
  const format = useFormat();
  const [isAsking, setIsAsking] = useState(false);

  const record = (): void => {
    setIsAsking(false);
    onRecord();
  };
  return (
    <>
      <Button
        variant="outline"
        icon="create-outline"
        label={t('recordAgain')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          icon="copy-outline"
          tone="occurrence"
          title={t('againTitle')}
          text={t('againText', {
            driver: note.driverName ?? t('anotherDriver'),
            outcome: term(`status.${note.outcome}`),
            at: format.dateTime(note.createdAt),
          })}
          confirm={{ label: t('againConfirm'), onPress: record }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
};
