export { NewVisitorScreen as default } from '@concierge/features/visitors/screens/newVisitor';
