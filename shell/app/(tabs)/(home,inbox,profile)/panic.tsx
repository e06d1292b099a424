export { PanicScreen as default } from '@concierge/features/panic/screens/panic';
