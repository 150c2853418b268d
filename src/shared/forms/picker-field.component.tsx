import type { ReactNode } from 'react';
import { layout, palette } from '../theme';
import { Icon, type IconName } from '../ui/icon.component';
import { Text } from '../ui/text.component';
import { Touchable } from '../ui/touchable.component';
import { boxStyles, Field, type FieldProps } from './field.component';

interface PickerFieldProps extends FieldProps {
  label: string;
  icon: IconName;
  value: string | undefined;
  placeholder?: string;
  onPress(): void;
}

/** Looks like a text field, and opens a picker. */
export const PickerField = ({
  icon,
  value,
  placeholder,
  onPress,
  children,
  ...frame
}: PickerFieldProps): ReactNode => (
  <Field {...frame}>
    <Touchable
      aria-label={`${frame.label}: ${value ?? placeholder}`}
      onPress={onPress}
      style={[boxStyles.box, frame.problem !== undefined && boxStyles.invalid]}
    >
      <Icon name={icon} colour={palette.muted} />
      <Text variant="input" colour={value ? palette.text : palette.muted} style={layout.fill}>
        {value ?? placeholder}
      </Text>
      <Icon name="chevron-down" colour={palette.muted} />
    </Touchable>
    {children}
  </Field>
);
