export * from '../lists/nameSearch.ts';
