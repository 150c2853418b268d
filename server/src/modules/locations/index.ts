export { readRetentionDays } from './retention.service';
