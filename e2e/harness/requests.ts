/** Hands the next write to this path to `handle`, and leaves reads and later writes alone. */
async function onNextWrite(page, path, handle) {
  let handled = false;
  await page.route(
    (url) => url.pathname === path,
    (route) => {
      if (handled || route.request().method() === 'GET') return route.fallback();
      handled = true;
      return handle(route);
    },
  );
}

async function loseReply(route) {
  await route.fetch();
  await route.fulfill({ status: 500 });
}

/** The next write to this path reaches the server, and a proxy's error comes back in place of its reply. */
export const loseNextReply = (page, path) => onNextWrite(page, path, loseReply);

/** The next write to this path waits, until the test lets it `pass()` or `loseReply()`, or makes it `fail(body)` with a 503. */
export async function holdNextWrite(page, path) {
  const { promise: held, resolve } = Promise.withResolvers();
  await onNextWrite(page, path, resolve);
  return {
    pass: async () => (await held).fallback(),
    loseReply: async () => loseReply(await held),
    fail: async (json = { code: 'unavailable', message: 'The service is unavailable.' }) =>
      (await held).fulfill({ status: 503, json }),
  };
}
