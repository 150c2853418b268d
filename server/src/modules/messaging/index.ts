export { ABANDONED_BEFORE, IS_UNCLAIMED } from './claim.query';
export { gatewayOf, hasGateway } from './gateway/gateway.service';
export { isWorthRetrying } from './gateway/sender.interface';
export { newLinkToken } from './link-token.util';
export { inOneSegment } from './one-segment.rule';
export {
  browserLanguageOf,
  GLYPHS,
  privacyLinkOf,
  sendReceiverPage,
  sendUnknownLinkPage,
  type ReceiverPage,
} from './page/page.view';
