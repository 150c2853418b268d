export { editCustomer, enterCustomers } from './customer.service';
export { selectCustomers } from './customers.query';
export { editSite, enterSites } from './site.service';
export { selectSitesWithHours } from './sites.query';
