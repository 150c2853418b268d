import type { Fillings } from '../../shared/module.interface';
import { SettlementCard } from './components/settlement-card.component';

export const slots: Fillings = { tripSettlement: SettlementCard };
