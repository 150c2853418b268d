import type { PropsWithChildren, ReactNode } from 'react';

/** A browser shows no keyboard, so there is nothing to make room for. */
export const Passthrough = ({ children }: PropsWithChildren): ReactNode => children;
