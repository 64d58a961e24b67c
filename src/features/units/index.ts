export { ContactRow } from './ContactRow';
