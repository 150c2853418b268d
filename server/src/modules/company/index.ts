export { loadCompany } from './company.query';
export { lockCompany } from './lock-company.service';
export { refreshProfiles } from './refresh-profiles.service';
export { hasSeveralShippers, loadOneShipperTest, type OneShipperTest } from './one-shipper.query';
