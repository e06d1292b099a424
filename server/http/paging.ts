export * from '../lists/paging.ts';
