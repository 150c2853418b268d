import { useState, type ReactNode } from 'react';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { Button } from './button.component';

const MORE_AT_A_TIME = 100;

/** For rows inside something that already scrolls: hundreds at once would freeze it, and bury what follows. */
export const FirstFew = ({
  count,
  children,
}: {
  count: number;
  children: ReactNode[];
}): ReactNode => {
  const t = useText(commonText);
  const [shown, setShown] = useState(count);
  const hidden = children.length - shown;
  // The button would take the last row's room.
  if (hidden <= 1) return children;
  return (
    <>
      {children.slice(0, shown)}
      <Button
        variant="plain"
        label={t('showMore', { hidden })}
        onPress={() => setShown(shown + MORE_AT_A_TIME)}
      />
    </>
  );
};
