import type { ReactNode } from 'react';
import { layout, palette } from '../theme';
import { Icon } from './icon.component';
import { Text } from './text.component';
import { Touchable } from './touchable.component';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export const Checkbox = ({ label, isChecked, onChange }: CheckboxProps): ReactNode => (
  <Touchable
    role="checkbox"
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    style={layout.row}
  >
    <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} colour={palette.link} />
    <Text variant="input" style={layout.fill}>
      {label}
    </Text>
  </Touchable>
);
