import { LIMITS } from '@haulnote/contract/core/limits';
import { conversationText } from '@haulnote/presentation/chat/chat.locales';
import { describeProblem } from '@haulnote/presentation/text/problem.locales';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useWorkspace } from '../../../shared/app.context';
import { PhotoGrid } from '../../../shared/components/photo-grid.component';
import { boxStyles } from '../../../shared/forms/field.component';
import { useCamera } from '../../../shared/hooks/camera.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space } from '../../../shared/theme';
import { Banner } from '../../../shared/ui/banner.component';
import { Button } from '../../../shared/ui/button.component';
import { IconButton } from '../../../shared/ui/icon-button.component';
import { useComposer } from '../hooks/composer.hook';

// About what fits beside the buttons. Longer text takes the whole width, above them.
const ONE_LINE_LENGTH = 18;

export const Composer = ({ onSent }: { onSent(): void }): ReactNode => {
  const t = useText(conversationText);
  const common = useText(commonText);
  const { pickers } = useWorkspace().device;
  const [hasFocus, setHasFocus] = useState(false);
  const { draft, isSuggested, canSend, errorKey, edit, attach, send } = useComposer(onSent);
  const camera = useCamera('chat', attach);
  const isTooLong = draft.body.length > LIMITS.freeText;

  return (
    <>
      {errorKey && <Banner tone="failed" text={common(errorKey)} />}
      {isTooLong && <Banner tone="failed" text={describeProblem(`too_long:${LIMITS.freeText}`)} />}
      {draft.photo && (
        <View style={layout.row}>
          <PhotoGrid photos={[draft.photo]} />
          <Button variant="plain" label={t('removePhoto')} onPress={() => edit({ photo: null })} />
        </View>
      )}
      <View style={[boxStyles.box, hasFocus && boxStyles.focused, styles.box]}>
        <TextInput
          multiline
          autoFocus={isSuggested}
          aria-label={t('message')}
          placeholder={t('message')}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={2}
          value={draft.body}
          onChangeText={body => edit({ body })}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          style={[
            boxStyles.input,
            styles.input,
            draft.body.length > ONE_LINE_LENGTH && styles.wide,
          ]}
        />
        <View style={styles.buttons}>
          {!camera.isDenied && (
            <IconButton
              icon="camera-outline"
              label={common('takePhoto')}
              colour={palette.secondary}
              onPress={camera.takePhoto}
            />
          )}
          <IconButton
            icon="images-outline"
            label={common('fromGallery')}
            colour={palette.secondary}
            onPress={() => attach(() => pickers.choosePhotos(1))}
          />
          <IconButton
            icon="send"
            label={t('send')}
            colour={palette.action}
            disabled={!canSend || isTooLong}
            onPress={send}
          />
        </View>
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  box: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'flex-end',
    gap: 0,
    paddingRight: 0,
  },
  input: { maxHeight: 120, paddingTop: space.lg, paddingBottom: 14 },
  wide: { minWidth: '100%', paddingRight: space.md, paddingBottom: 0 },
  buttons: { flexDirection: 'row' },
});
