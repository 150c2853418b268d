import type { ComponentType } from 'react';

/** A route's `lazy`. The router keeps the last page in view until this one's code has come. */
export const lazyPage =
  <Name extends string>(load: () => Promise<Record<NoInfer<Name>, ComponentType>>, name: Name) =>
  async (): Promise<{ Component: ComponentType }> => ({ Component: (await load())[name] });
