import type { PropsWithChildren, ReactNode } from 'react';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import type { Tone } from '../theme';
import { Button, type Action } from './button.component';
import { IconDisc, type IconName } from './icon.component';
import { Sheet } from './sheet.component';
import { Text } from './text.component';

interface ConfirmSheetProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** What will happen. */
  text: string;
  confirm: Action;
  cancelLabel?: string;
  onCancel(): void;
}

export const ConfirmSheet = ({
  icon,
  tone,
  title,
  text,
  confirm,
  cancelLabel,
  onCancel,
  children,
}: ConfirmSheetProps): ReactNode => {
  const t = useText(commonText);
  return (
    <Sheet title={title} emblem={<IconDisc name={icon} tone={tone} size={56} />} onClose={onCancel}>
      <Text centred>{text}</Text>
      {children}
      <Button tone={tone} {...confirm} />
      <Button
        variant="outline"
        tone="neutral"
        label={cancelLabel ?? t('cancel')}
        onPress={onCancel}
      />
    </Sheet>
  );
};
