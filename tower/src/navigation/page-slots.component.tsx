import type { ReactNode } from 'react';
import { Outlet } from 'react-router';
import type { Fillings } from '../shared/module.interface';
import { ModulesContext } from '../shared/slot.component';
import { MODULES } from './modules';

const FILLERS = Object.values(
  import.meta.glob<{ slots: Fillings }>('../modules/*/*.slots.ts', { eager: true }),
);

const WITH_FILLERS = [...MODULES, ...FILLERS];

/** Fills the slots of every page but the live board. */
export const PageSlots = (): ReactNode => (
  <ModulesContext value={WITH_FILLERS}>
    <Outlet />
  </ModulesContext>
);
