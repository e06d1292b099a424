export { VisitorReportScreen as default } from '@concierge/features/reports/screens/visitorReport';
