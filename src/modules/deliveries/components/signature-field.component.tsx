import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useApp } from '../../../shared/app.context';
import { MediaImage } from '../../../shared/components/media-image.component';
import { boxStyles, Field } from '../../../shared/forms/field.component';
import { useText } from '../../../shared/i18n/text.hook';
import { layout, palette, radius, space } from '../../../shared/theme';
import { IconButton } from '../../../shared/ui/icon-button.component';
import type { LocalFile } from '../../../store/outbox/outbox.interface';
import { deliveriesText } from '../deliveries.locales';
import type { Signing } from '../hooks/signing.hook';
import { noteFormText } from '../note-form.locales';

interface SignatureFieldProps {
  signature: LocalFile | null;
  signing: Signing;
  problem?: string;
}

export const SignatureField = ({ signature, signing, problem }: SignatureFieldProps): ReactNode => {
  const t = useText(deliveriesText);
  const { SignaturePad } = useApp().device.views;
  const [padKey, setPadKey] = useState(0);
  // A signature from a draft cannot be drawn on further, so it shows as a picture until cleared.
  const [restored, setRestored] = useState(signature);
  const hasInk = signature !== null || signing.advice !== 'signHere';

  const clear = (): void => {
    setRestored(null);
    setPadKey(padKey + 1);
    signing.clear();
  };

  return (
    <Field
      label={t('signature')}
      hint={t(signing.advice)}
      problem={problem}
      problemText={noteFormText}
    >
      <View testID="signature-pad" style={[styles.pad, problem !== undefined && boxStyles.invalid]}>
        {restored ? (
          <MediaImage source={restored} label={t('signature')} fit="contain" style={layout.fill} />
        ) : (
          <SignaturePad
            key={padKey}
            onStrokeStart={signing.onStrokeStart}
            onStrokeEnd={signing.onStrokeEnd}
          />
        )}
        <View style={styles.line} />
        {hasInk && (
          <View style={styles.clear}>
            <IconButton
              icon="refresh-outline"
              label={t('clearSignature')}
              colour={palette.link}
              onPress={clear}
            />
          </View>
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  pad: {
    height: 170,
    overflow: 'hidden',
    backgroundColor: palette.card,
    borderRadius: radius.card,
    borderWidth: 1.5,
    borderColor: palette.fieldBorder,
  },
  line: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    bottom: 36,
    height: 1,
    backgroundColor: palette.fieldBorder,
    pointerEvents: 'none',
  },
  clear: { position: 'absolute', top: 0, right: 0 },
});
