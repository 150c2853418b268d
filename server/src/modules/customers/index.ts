export { editCustomers, enterCustomers } from './customer.service';
export { selectCustomers } from './customers.query';
export { editSites, enterSites } from './site.service';
export { selectSitesWithHours } from './sites.query';
