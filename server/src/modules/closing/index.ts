export { loadKeysReceivedInFull, loadUndelivered } from './closing.query';
