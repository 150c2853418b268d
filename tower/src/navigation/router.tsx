import { createBrowserRouter } from 'react-router';
import { Crashed, NotFound } from './fallback.screen';
import { MODULES } from './modules';
import { SessionGate } from './session-gate.component';

const pages = MODULES.flatMap(module => module.routes ?? []);

export const router = createBrowserRouter(
  [
    {
      Component: SessionGate,
      ErrorBoundary: Crashed,
      children: [
        {
          ErrorBoundary: Crashed,
          children: [...pages, { path: '*', Component: NotFound }],
        },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
