import { startTestServer } from '@concierge/server/testing';
import { test as base, expect } from '@playwright/test';
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { addSystemBars } from './systemBars.ts';

const webRoot = fileURLToPath(new URL('../../dist/web', import.meta.url));

export const test = base.extend({
  /** The real server, one for each worker. Tests keep apart by making their own condominiums. */
  server: [
    async ({}, provide) => {
      if (!existsSync(`${webRoot}/index.html`))
        throw new Error('Build the web app first: pnpm --filter @concierge/shell export:web');
      const server = await startTestServer({ webRoot });
      await provide(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  baseURL: ({ server }, provide) => provide(server.url),

  page: async ({ page }, provide) => provide(await addSystemBars(page)),

  /** Every test fails on an uncaught error or a request to another host, and leaves the clock running. */
  watch: [
    async ({ context, server }, provide) => {
      const faults = [];
      context.on('weberror', (error) => faults.push(error.error().stack ?? error.error().message));
      context.on('request', (request) => {
        if (/^http/.test(request.url()) && !request.url().startsWith(server.url)) faults.push(request.url());
      });
      await provide();
      server.clock.release();
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  /** A new condominium with one unit and one resident: `{condominium, unit, resident, api}`. */
  home: async ({ server }, provide) => provide(await server.addHome()),

  /** `openApp(resident, links.inbox)` starts the app signed in, in that resident's unit. */
  openApp: ({ page }, provide) =>
    provide(async ({ token, id }, link = '/', device = page) => {
      await device.goto('/health');
      await device.evaluate(
        (session) => localStorage.setItem('concierge.session', session),
        JSON.stringify({ token, residentId: id ?? null }),
      );
      await device.goto(`/app${link}`);
    }),

  /** A page with storage of its own, to pass to `openApp`. */
  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await addSystemBars(await context.newPage()));
    await context.close();
  },

  /** Cuts the app off from the server. Its own files still load, as they do on a phone, so a reload is a cold start. */
  network: ({ context, server }, provide) => {
    const api = (url) => !url.pathname.startsWith('/app');
    // The route stays once it is set: removing one fails the requests that it is handling just then.
    let isCut = false;
    const handle = (route) =>
      isCut && !route.request().isNavigationRequest()
        ? route.abort('internetdisconnected')
        : route.fallback();
    return provide({
      async cut() {
        isCut = true;
        await context.route(api, handle);
        for (const socket of server.app.websocketServer.clients) socket.terminate();
      },
      restore: async () => void (isCut = false),
    });
  },
});
