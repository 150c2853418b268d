export { ShipperSelect } from './components/shipper-select.component';
export { ShippersLink } from './components/shippers-link.component';
export {
  useHasSeveralShippers,
  useShipperName,
  useShipperSuggestions,
} from './hooks/shippers.hook';
