import type { TowerModule } from '../../shared/module.interface';
import { HeaderSearch } from './components/header-search.component';

export const towerModule: TowerModule = { slots: { header: HeaderSearch } };
