export { ReservationScreen as default } from '@concierge/features/reservations/screens/reservation';
