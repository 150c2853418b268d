export { BringBack } from './components/bring-back.component';
