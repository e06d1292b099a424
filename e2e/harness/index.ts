export { ok } from '@concierge/server/testing';
export { expect } from '@playwright/test';
export * from './accessibility.ts';
export * from './fixtures.ts';
export * from './requests.ts';
export * from './screen.ts';
export * from './systemBars.ts';
