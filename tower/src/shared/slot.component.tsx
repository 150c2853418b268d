import { createContext, memo, useContext, type ComponentType, type ReactNode } from 'react';
import type { Slots, TowerModule } from './module.interface';

export const ModulesContext = createContext<readonly TowerModule[]>([]);

const Fillings = <Name extends keyof Slots>({
  name,
  ...props
}: { name: Name } & Slots[Name]): ReactNode =>
  useContext(ModulesContext).map((module, index) => {
    const Filling = module.slots?.[name] as ComponentType | undefined;
    return Filling && <Filling key={index} {...props} />;
  });

/** Shows what other modules have put in this place, without importing them. */
export const Slot = memo(Fillings) as typeof Fillings;
