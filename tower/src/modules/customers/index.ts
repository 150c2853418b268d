export { customersRepository } from './customers.repository';
export { useCustomerSuggestions, useSiteSuggestions } from './hooks/customer-suggestions.hook';
