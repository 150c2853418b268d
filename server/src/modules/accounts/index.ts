export { addDriver, editDriver } from './driver.service';
