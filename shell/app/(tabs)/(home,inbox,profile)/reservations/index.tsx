export { ReservationsScreen as default } from '@concierge/features/reservations/screens/reservations';
