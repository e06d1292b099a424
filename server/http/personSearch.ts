export * from '../lists/personSearch.ts';
