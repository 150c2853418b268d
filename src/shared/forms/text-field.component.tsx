import { useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { palette, space } from '../theme';
import { IconButton } from '../ui/icon-button.component';
import { Icon, type IconName } from '../ui/icon.component';
import { Text } from '../ui/text.component';
import { boxStyles, Field, type FieldProps } from './field.component';

export type Controlled<Values extends FieldValues> = Pick<
  UseControllerProps<Values>,
  'control' | 'name'
> &
  Pick<FieldProps, 'hint' | 'problemText'> & { label: string };

type TextFieldProps<Values extends FieldValues> = Controlled<Values> &
  TextInputProps & { icon?: IconName; unit?: string; secret?: boolean };

export const TextField = <Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  problemText,
  icon,
  unit,
  secret,
  ...input
}: TextFieldProps<Values>): ReactNode => {
  const t = useText(commonText);
  const { field, fieldState } = useController({ control, name });
  const [hasFocus, setHasFocus] = useState(false);
  const [isMasked, setIsMasked] = useState(true);
  const textInput = useRef<TextInput>(null);
  useImperativeHandle(field.ref, () => ({ focus: () => textInput.current?.focus() }));

  return (
    <Field label={label} hint={hint} problem={fieldState.error?.message} problemText={problemText}>
      <View
        style={[
          boxStyles.box,
          hasFocus && boxStyles.focused,
          fieldState.invalid && boxStyles.invalid,
          secret && styles.withButton,
        ]}
      >
        {icon && <Icon name={icon} colour={hasFocus ? palette.link : palette.muted} />}
        <TextInput
          ref={textInput}
          aria-label={label}
          aria-invalid={fieldState.invalid}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => setHasFocus(true)}
          onBlur={() => setHasFocus(false)}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={2}
          style={[boxStyles.input, input.multiline && styles.multiline]}
          {...(secret && { secureTextEntry: isMasked, autoCapitalize: 'none', autoCorrect: false })}
          {...input}
        />
        {unit ? <Text variant="label">{unit}</Text> : null}
        {secret && (
          <IconButton
            icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
            label={t(isMasked ? 'showPassword' : 'hidePassword')}
            colour={palette.muted}
            onPress={() => setIsMasked(!isMasked)}
          />
        )}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  multiline: { minHeight: 88, paddingVertical: space.md, textAlignVertical: 'top' },
  withButton: { paddingRight: 2 },
});
