export { ShipperSelect } from './components/shipper-select.component';
export {
  useHasSeveralShippers,
  useShipperName,
  useShipperSuggestions,
} from './hooks/shippers.hook';
