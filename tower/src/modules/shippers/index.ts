export { useShipperSuggestions } from './hooks/shippers.hook';
