export { BookAreaScreen as default } from '@concierge/features/reservations/screens/bookArea';
