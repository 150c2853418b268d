import type { ReactNode } from 'react';
import logo from '../../../../assets/brand/logo.svg';

export const Logo = ({ size }: { size: number }): ReactNode => (
  <img src={logo} alt="" width={size} height={size} />
);
