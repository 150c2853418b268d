import type { PropsWithChildren, ReactNode } from 'react';
import { useHasSeveralShippers } from '../hooks/shippers.hook';

export const WithSeveralShippers = ({ children }: PropsWithChildren): ReactNode =>
  useHasSeveralShippers() && children;
