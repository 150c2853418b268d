import type { TowerModule } from '../shared/module.interface';

export const MODULES: TowerModule[] = Object.values(
  import.meta.glob<TowerModule>('../modules/*/*.module.ts', { eager: true, import: 'towerModule' }),
);
