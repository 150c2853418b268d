export { DraftMark } from './components/draft-mark.component';
export { OutboxItemRow } from './components/outbox-item.component';
export { StatusBanners } from './components/status-banners.component';
export { SyncBadge } from './components/sync-badge.component';
export { useCause } from './hooks/cause.hook';
