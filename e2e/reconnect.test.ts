import { expect, shown, test } from './harness/index.ts';

test('a suspension while the socket is reconnecting reaches the screen with no tap', async ({
  page,
  home,
  openApp,
}) => {
  const isReady = Promise.withResolvers();
  await page.routeWebSocket(/\/ws\?/, (socket) => {
    const far = socket.connectToServer();
    // The app hears nothing after `ready`, as when its connection has just died.
    far.onMessage((frame) => {
      if (!/ready/.test(frame)) return;
      socket.send(frame);
      isReady.resolve();
    });
  });
  await openApp(home.resident);
  await isReady.promise;
  await expect(shown(page, 'Gate remotes')).toBeVisible();
  await page.waitForLoadState('networkidle');
  // No refused list may give the suspension away.
  await page.route(
    ({ pathname }) => !/^\/(app|health|me$|ws)/.test(pathname),
    () => {},
  );

  await home.condominium.update({ status: 'suspended' });
  await expect(shown(page, 'Your condominium is not enabled for this service')).toBeVisible();
});
