export * from '../lists/dateRange.ts';
