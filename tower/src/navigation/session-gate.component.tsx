import { Center, Loader } from '@mantine/core';
import { useEffect, type ReactNode } from 'react';
import { openLiveFeed } from '../core/live.client';
import { SignInAgain, SignInScreen } from '../modules/auth/screens/sign-in/sign-in.screen';
import { commonText } from '../shared/i18n/common.locales';
import { useText } from '../shared/i18n/text.hook';
import { SessionContext, useSessionQuery } from '../shared/session.context';
import { ModulesContext } from '../shared/slot.component';
import { LoadFailure } from '../shared/ui/loaded.component';
import { MODULES } from './modules';
import { Shell } from './shell.component';

/** Sign-in takes the page's place without changing the address, so a link survives it. */
export const SessionGate = (): ReactNode => {
  const t = useText(commonText);
  const query = useSessionQuery();
  const isSignedIn = Boolean(query.data && !query.data.hasEnded);
  useEffect(() => (isSignedIn ? openLiveFeed() : undefined), [isSignedIn]);

  if (query.data === null) return <SignInScreen />;
  if (!query.data)
    return (
      <Center h="100vh">
        {query.error ? (
          <LoadFailure error={query.error} onRetry={query.refetch} />
        ) : (
          <Loader role="progressbar" aria-label={t('loading')} />
        )}
      </Center>
    );
  return (
    <SessionContext value={query.data}>
      <ModulesContext value={MODULES}>
        <Shell key={query.data.account.id} />
      </ModulesContext>
      {query.data.hasEnded && <SignInAgain />}
    </SessionContext>
  );
};
