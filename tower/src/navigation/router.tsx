import { createBrowserRouter, type RouteObject } from 'react-router';
import { lazyPage } from '../shared/lazy-page.util';
import { Crashed, NotFound } from './fallback.screen';
import { MODULES } from './modules';
import { SessionGate } from './session-gate.component';

const routes = MODULES.flatMap(module => module.routes ?? []);

const pages: RouteObject[] = [
  ...routes.filter(route => route.index),
  {
    lazy: lazyPage(() => import('./page-slots.component'), 'PageSlots'),
    children: routes.filter(route => !route.index),
  },
];

const PRELOAD_AFTER_MS = 10_000;

const preload = ({ lazy, children = [] }: RouteObject): void => {
  // Opening the page reports the failure.
  if (typeof lazy === 'function') lazy().catch(() => undefined);
  children.forEach(preload);
};

// Once the first page is in use, so that an outage or a new release strands no open tab.
setTimeout(() => navigator.onLine && pages.forEach(preload), PRELOAD_AFTER_MS);

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      ErrorBoundary: Crashed,
      children: [
        {
          ErrorBoundary: Crashed,
          // Lets the session load beside the first page's code, not after it.
          HydrateFallback: () => null,
          children: [...pages, { path: '*', Component: NotFound }],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
