import { Center, Loader } from '@mantine/core';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { sendRequestsAs } from '../core/api.client';
import { openLiveFeed } from '../core/live.client';
import { viewerOf } from '../core/session.client';
import { SignInAgain, SignInScreen } from '../modules/auth';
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
  const accountId = query.data?.account.id;
  const viewer = query.data && viewerOf(query.data);
  const liveViewer = query.data?.hasEnded ? null : viewer;
  // In the commit that removes the last viewer's forms, and before the next one's queries start.
  useLayoutEffect(() => {
    if (accountId) sendRequestsAs(accountId);
  }, [accountId]);
  useEffect(() => (liveViewer ? openLiveFeed() : undefined), [liveViewer]);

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
        <Shell key={viewer} />
      </ModulesContext>
      {query.data.hasEnded && <SignInAgain />}
    </SessionContext>
  );
};
