export { EditVisitorScreen as default } from '@concierge/features/visitors/screens/editVisitor';
