import { Center, Loader } from '@mantine/core';
import type { ReactNode } from 'react';
import { SignInAgain, SignInScreen } from '../modules/auth';
import { commonText } from '../shared/i18n/common.locales';
import { useText } from '../shared/i18n/text.hook';
import { SessionContext } from '../shared/session.context';
import { ModulesContext } from '../shared/slot.component';
import { LoadFailure } from '../shared/ui/loaded.component';
import { MODULES } from './modules';
import { useSessionGateViewModel } from './session-gate.view-model';
import { Shell } from './shell.component';

/** Sign-in takes the page's place without changing the address, so a link survives it. */
export const SessionGate = (): ReactNode => {
  const t = useText(commonText);
  const { query, viewer } = useSessionGateViewModel();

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
