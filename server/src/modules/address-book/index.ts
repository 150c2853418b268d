export { outlastingRivalCustomer } from './customers.service';
export { intakeLockOf } from './intake-lock.service';
export { findPinToLearn, learnSitePin } from './learn-pin.service';
export { doubtOfPin, kmBetween, refuseDoubtfulPin } from './pin-doubt.rule';
export { filterByConfirmedAddress, loadKnownPins, setSitePin, type KnownPin } from './pins.service';
export { addShippers, type KnownShipper } from './shippers.service';
export { completeSites, matchSites, type Sites, type StopAtSite } from './sites.service';
export type { Site } from './sites.query';
export { sortNewNames } from './name-index.service';
