export { customersRepository } from './customers.repository';
export { useCustomerSuggestions } from './hooks/customer-suggestions.hook';
