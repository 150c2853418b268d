import '@mantine/core/styles.css';
import '@mantine/notifications/styles.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { setNonce } from 'get-nonce';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router/dom';
import logo from '../../assets/brand/logo.svg';
import { queryClient } from './core/query.client';
import { keepKeyboardFocus } from './navigation/focus-keeper';
import { prefetchFirstPage } from './navigation/prefetch';
import { router } from './navigation/router';
import { cssVariables, theme } from './shared/theme';

// The content policy admits only styles that carry this: Mantine's, and those of its scroll lock.
const nonce = document.querySelector<HTMLElement>('meta[property=csp-nonce]')?.nonce ?? '';
setNonce(nonce);

prefetchFirstPage();
keepKeyboardFocus();

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <link rel="icon" href={logo} />
    <MantineProvider
      theme={theme}
      cssVariablesResolver={cssVariables}
      forceColorScheme="light"
      getStyleNonce={() => nonce}
    >
      <QueryClientProvider client={queryClient}>
        <RouterProvider router={router} />
      </QueryClientProvider>
      <Notifications position="bottom-left" />
    </MantineProvider>
  </StrictMode>,
);
