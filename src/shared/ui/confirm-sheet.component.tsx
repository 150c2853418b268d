import type { PropsWithChildren, ReactNode } from 'react';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import type { Tone } from '../theme';
import { Button, type Action } from './button.component';
import type { IconName } from './icon.component';
import { Sheet } from './sheet.component';
import { Text } from './text.component';

interface ConfirmationProps extends PropsWithChildren {
  tone?: Tone;
  /** What will happen. */
  text: string;
  confirm: Action;
  /** A second way to go on. */
  alternative?: Action;
  cancelLabel?: string;
  onCancel(): void;
}

/** The question alone, for a sheet that is already open. */
export const Confirmation = ({
  tone,
  text,
  confirm,
  alternative,
  cancelLabel,
  onCancel,
  children,
}: ConfirmationProps): ReactNode => {
  const t = useText(commonText);
  return (
    <>
      <Text centred>{text}</Text>
      {children}
      <Button tone={tone} {...confirm} />
      {alternative && <Button variant="outline" tone={tone} {...alternative} />}
      <Button
        variant="outline"
        tone="neutral"
        label={cancelLabel ?? t('cancel')}
        onPress={onCancel}
      />
    </>
  );
};

export const ConfirmSheet = ({
  icon,
  title,
  ...question
}: ConfirmationProps & { icon: IconName; title: string }): ReactNode => (
  <Sheet title={title} icon={icon} tone={question.tone} onClose={question.onCancel}>
    <Confirmation {...question} />
  </Sheet>
);
