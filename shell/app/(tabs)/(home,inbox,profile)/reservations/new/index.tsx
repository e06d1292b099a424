export { PickAreaScreen as default } from '@concierge/features/reservations/screens/pickArea';
