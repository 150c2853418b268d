import { LIMITS } from '@haulnote/contract/core/limits';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { pickErrorOf } from '../../../core/device-error.rule';
import { useWorkspace } from '../../../shared/app.context';
import { useAttaching } from '../../../shared/forms/attaching.hook';
import { Field } from '../../../shared/forms/field.component';
import { commonText } from '../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette } from '../../../shared/theme';
import { Banner } from '../../../shared/ui/banner.component';
import { Button } from '../../../shared/ui/button.component';
import { IconButton } from '../../../shared/ui/icon-button.component';
import { IconDisc } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import type { LocalFile } from '../../../store/outbox/outbox.interface';
import { deliveriesText } from '../deliveries.locales';

interface FilesFieldProps {
  files: LocalFile[];
  onChange(files: LocalFile[]): void;
  keepDraft(): Promise<void>;
}

export const FilesField = ({ files, onChange, keepDraft }: FilesFieldProps): ReactNode => {
  const t = useText(deliveriesText);
  const common = useText(commonText);
  const format = useFormat();
  const { device, media } = useWorkspace();
  const [refusals, setRefusals] = useState<string[]>([]);
  const { isAttaching, attach } = useAttaching(keepDraft);
  const limit = LIMITS.filesPerNote;

  const pickAndKeep = async (): Promise<void> => {
    const kept = [...files];
    const refused: string[] = [];
    try {
      const picked = await device.pickers.chooseDocuments();
      if (picked.length + kept.length > limit) refused.push(t('tooManyFiles', { limit }));
      for (const document of picked.slice(0, limit - kept.length)) {
        const name = document.name ?? t('file');
        // Android may not know a size until the file is copied.
        const file =
          (document.sizeBytes ?? 0) > LIMITS.fileBytes ? null : await media.keep(document);
        if (!file || file.sizeBytes > LIMITS.fileBytes) refused.push(t('fileTooLarge', { name }));
        else if (file.sizeBytes === 0) refused.push(t('fileEmpty', { name }));
        else kept.push(file);
      }
    } catch (error) {
      refused.push(common(`pick.${pickErrorOf(error)}`));
    }
    setRefusals(refused);
    onChange(kept);
  };

  return (
    <Field label={t('files', { count: files.length, limit })}>
      {files.map(file => (
        <View key={file.id} style={layout.row}>
          <IconDisc name="document-outline" tone="neutral" />
          <View style={layout.grow}>
            <Text variant="title">{file.name ?? t('file')}</Text>
            <Text variant="meta">{format.fileSize(file.sizeBytes)}</Text>
          </View>
          <IconButton
            icon="trash-outline"
            label={t('removeFile', { name: file.name })}
            colour={palette.muted}
            onPress={() => onChange(files.filter(other => other !== file))}
          />
        </View>
      ))}
      {refusals.length > 0 && <Banner tone="failed" text={refusals.join(' ')} />}
      {files.length < limit && (
        <Button
          variant="outline"
          icon="attach-outline"
          label={t('attachFile')}
          disabled={isAttaching}
          onPress={() => attach(pickAndKeep)}
        />
      )}
    </Field>
  );
};
