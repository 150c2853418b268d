import type { ReactNode } from 'react';
import { Image, type ImageSourcePropType } from 'react-native';
import logo from '../../../assets/brand/logo.png';

export const Logo = ({ size }: { size: number }): ReactNode => (
  <Image source={logo as ImageSourcePropType} aria-hidden style={{ width: size, height: size }} />
);
