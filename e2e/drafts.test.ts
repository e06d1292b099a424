import { links } from '@concierge/rules';
import { allItems } from '@concierge/server/testing';
import {
  button,
  expect,
  expectAccessible,
  field,
  holdNextWrite,
  loseNextReply,
  ok,
  shown,
  test,
} from './harness/index.ts';

const uno = { plate: 'ABC1234', make: 'Fiat', model: 'Uno', color: 'Red' };
const gol = { plate: 'XYZ9876', make: 'VW', model: 'Gol', color: 'Blue' };

const banner = (page) => shown(page, 'saving did not finish');
const wentThrough = (page) => shown(page, 'Your first try went through');
const plates = async ({ api }) => (await allItems(api, '/vehicles')).map(({ plate }) => plate).sort();
const storedDrafts = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('.draft.')));

async function typeCar(page, car) {
  for (const [name, text] of Object.entries(car)) await field(page, name).fill(text);
}

/** Keeps the app from learning whether a draft made its record. Gives the function that lets it ask again. */
async function withholdAnswers(page) {
  let withheld = true;
  await page.route('**/drafts/record?*', (route) =>
    withheld ? route.fulfill({ status: 500 }) : route.fallback(),
  );
  return () => (withheld = false);
}

/** Sends the open form, and loses the reply. */
async function saveUnanswered(page, path, label) {
  const answerAgain = await withholdAnswers(page);
  await loseNextReply(page, path);
  await button(page, label).click();
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  return answerAgain;
}

async function reopenDraft(page) {
  await button(page, /^Open$/).click();
  await expect(shown(page, 'Your draft is back.')).toBeVisible();
  // The form asks about its draft as it opens, and must get no answer to that either.
  await page.waitForLoadState('networkidle');
}

async function setTime({ page, server }, time) {
  server.clock.set(time);
  await page.clock.setSystemTime(time);
}

async function chooseSlot({ page, server, home, openApp }) {
  await setTime({ page, server }, '2026-03-10T12:00-03:00');
  await openApp(home.resident, links.bookArea((await server.addCommonArea(home.condominium)).id));
  await button(page, 'Saturday, 14 March 2026').click();
  await button(page, '18:00').click();
}

test.beforeEach(({ page }) => page.on('dialog', (leaving) => leaving.accept()));

test('a booking that was cancelled since is not confirmed by its draft', async ({
  page,
  server,
  home,
  openApp,
}) => {
  await chooseSlot({ page, server, home, openApp });
  const answerAgain = await saveUnanswered(page, '/reservations', 'Confirm reservation');
  const [{ id }] = await allItems(home.api, '/reservations');
  await ok(home.api.delete(`/reservations/${id}`));
  await openApp(home.resident);
  await reopenDraft(page);
  answerAgain();
  await button(page, 'Confirm reservation').click();
  await expect(wentThrough(page)).toBeVisible();
  await expect(shown(page, 'Reservation confirmed')).toHaveCount(0);
  await button(page, /^Open$/).click();
  await expect(shown(page, /^Cancelled$/)).toBeVisible();
  expect(await storedDrafts(page)).toEqual([]);
});

test('a booking that went through loses its banner and draft once the server answers', async ({
  page,
  server,
  home,
  openApp,
  network,
}) => {
  await chooseSlot({ page, server, home, openApp });
  const answerAgain = await saveUnanswered(page, '/reservations', 'Confirm reservation');
  await button(page, 'Back').click();
  await expect(banner(page)).toBeVisible();
  await network.cut();
  answerAgain();
  await network.restore();
  await expect(banner(page)).toHaveCount(0);
  await button(page, 'Reservations').click();
  await expect(button(page, /18:00–22:00.*Confirmed/)).toBeVisible();
  expect(await storedDrafts(page)).toEqual([]);
});

test("a booking's draft cannot be confirmed after its day", async ({ page, server, home, openApp }) => {
  await chooseSlot({ page, server, home, openApp });
  const save = await holdNextWrite(page, '/reservations');
  await button(page, 'Confirm reservation').click();
  await save.fail();
  await expect(shown(page, 'The service is unavailable.')).toBeVisible();
  await setTime({ page, server }, '2026-03-15T12:00-03:00');
  await openApp(home.resident);
  await button(page, /^Open$/).click();
  await expect(shown(page, 'The time that you chose has passed.')).toBeVisible();
  await expect(button(page, 'Confirm reservation')).toBeDisabled();
  await button(page, 'Discard').click();
  await expect.poll(() => storedDrafts(page)).toEqual([]);
});

test('a refused booking whose day has passed says so', async ({ page, server, home, openApp }) => {
  await chooseSlot({ page, server, home, openApp });
  const json = { code: 'slot_unavailable', message: 'That time was just taken.' };
  await page.route('**/reservations', (route) => route.fulfill({ status: 409, json }), { times: 1 });
  await button(page, 'Confirm reservation').click();
  await expect(shown(page, json.message)).toBeVisible();
  await setTime({ page, server }, '2026-03-15T12:00-03:00');
  await page.reload();
  await expect(shown(page, 'The time that you chose has passed.')).toBeVisible();
});

test('a car that was removed since is not called saved, also by a draft that 1.1.0 stored', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const { id } = await ok(home.api.post('/vehicles', { ...uno, type: 'car' }, { 'draft-id': 'old' }));
  await ok(home.api.delete(`/vehicles/${id}`));
  await ok(server.provider.patch(`/vehicles/${id}`, { status: 'removed' }));
  await page.goto('/health');
  const key = `concierge.cache.draft.${home.resident.id}.${links.newVehicle}`;
  await page.evaluate(
    (item) => localStorage.setItem(...item),
    [key, JSON.stringify({ id: 'old', edits: uno })],
  );
  const answerAgain = await withholdAnswers(page);
  await openApp(home.resident, links.newVehicle);
  await expect(field(page, 'Plate')).toHaveValue(uno.plate);
  await button(page, 'Save').click();
  await expect(shown(page, 'Something went wrong')).toBeVisible();

  answerAgain();
  await button(page, 'Save').click();
  await expect(wentThrough(page)).toBeVisible();
  await expect(field(page, 'Plate')).toHaveValue('');
  await expect(shown(page, 'Vehicle saved')).toHaveCount(0);

  await typeCar(page, uno);
  await button(page, 'Save').click();
  await expect(shown(page, 'Vehicle saved')).toBeVisible();
  expect(await plates(home)).toEqual([uno.plate]);
});

test('a second car typed over a draft is added beside the first, after a warning', async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.resident, links.newVehicle);
  await typeCar(page, uno);
  const answerAgain = await saveUnanswered(page, '/vehicles', 'Save');
  await openApp(home.resident);
  await reopenDraft(page);
  await typeCar(page, gol);
  answerAgain();
  await button(page, 'Save').click();
  await expect(wentThrough(page)).toBeVisible();
  expect(await plates(home)).toEqual([uno.plate]);
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Vehicle saved')).toBeVisible();
  expect(await plates(home)).toEqual([uno.plate, gol.plate]);
});

test("a second car that could not be sent outlasts the first one's draft, and a restart", async ({
  page,
  home,
  openApp,
}) => {
  await openApp(home.resident, links.newVehicle);
  await typeCar(page, uno);
  const answerAgain = await saveUnanswered(page, '/vehicles', 'Save');
  await typeCar(page, gol);
  await Promise.all([page.waitForResponse('**/drafts/record?*'), button(page, 'Save').click()]);
  await page.goto('/health');
  answerAgain();
  await openApp(home.resident);
  await button(page, /^Open$/).click();
  await expect(wentThrough(page)).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => plates(home)).toEqual([uno.plate, gol.plate]);
});

/** Fails a save of the Uno before it reaches the server, and types the Gol over it. */
async function correctFailedCar({ page, home, openApp }) {
  await openApp(home.resident, links.newVehicle);
  await typeCar(page, uno);
  const save = await holdNextWrite(page, '/vehicles');
  await button(page, 'Save').click();
  await save.fail();
  await expect(shown(page, 'The service is unavailable.')).toBeVisible();
  await typeCar(page, gol);
}

test('a corrected try whose reply is lost ends as saved', async ({ page, home, openApp }) => {
  await correctFailedCar({ page, home, openApp });
  await loseNextReply(page, '/vehicles');
  await button(page, 'Save').click();
  await expect(shown(page, 'Vehicle saved')).toBeVisible();
  expect([await plates(home), await storedDrafts(page)]).toEqual([[gol.plate], []]);
});

test('a corrected try that is found after a restart leaves no draft', async ({ page, home, openApp }) => {
  await correctFailedCar({ page, home, openApp });
  const answerAgain = await withholdAnswers(page);
  // Only the question about the first try is answered.
  await page.route('**/drafts/record?*', (route) => route.continue(), { times: 1 });
  await loseNextReply(page, '/vehicles');
  await button(page, 'Save').click();
  await expect(shown(page, 'Something went wrong')).toBeVisible();
  await page.goto('/health');
  answerAgain();
  await openApp(home.resident);
  await expect.poll(() => storedDrafts(page)).toEqual([]);
  await expect(banner(page)).toHaveCount(0);
});

for (const [reply, answer] of [
  ['arrives', 'pass'],
  ['is lost', 'loseReply'],
])
  test(`a correction that a slow first try overtakes is kept, and not called saved, when its reply ${reply}`, async ({
    page,
    home,
    openApp,
  }) => {
    await correctFailedCar({ page, home, openApp });
    const save = await holdNextWrite(page, '/vehicles');
    const [request] = await Promise.all([
      page.waitForRequest((sent) => 'draft-id' in sent.headers()),
      button(page, 'Save').click(),
    ]);
    await ok(
      home.api.post('/vehicles', { ...uno, type: 'car' }, { 'draft-id': request.headers()['draft-id'] }),
    );
    await save[answer]();
    await expect(wentThrough(page)).toBeVisible();
    await expect(field(page, 'Plate')).toHaveValue(gol.plate);
    await expect(shown(page, 'Vehicle saved')).toHaveCount(0);
    expect(await plates(home)).toEqual([uno.plate]);
  });

test('an open form learns by itself that its save went through', async ({ page, server, home, openApp }) => {
  await openApp(home.resident, links.newVehicle);
  await typeCar(page, uno);
  const answerAgain = await saveUnanswered(page, '/vehicles', 'Save');
  await field(page, 'Color').fill('Green');
  answerAgain();
  await server.put('packages', { unit_id: home.unit.id });
  await expect(wentThrough(page)).toBeVisible();
  await expect(shown(page, 'Something went wrong')).toHaveCount(0);
  await expect(field(page, 'Color')).toHaveValue('Green');
});

test('an edit that got no answer is not called failed, and a closed banner stays closed', async ({
  page,
  server,
  home,
  openApp,
}) => {
  const { id } = await ok(server.addVehicle(home.resident));
  await openApp(home.resident, links.editVehicle(id));
  await field(page, 'Color').fill('Green');
  await saveUnanswered(page, `/vehicles/${id}`, 'Save');
  await openApp(home.resident);
  await expect(shown(page, 'no answer came')).toBeVisible();
  await button(page, 'Close').click();
  await openApp(home.resident, links.editVehicle(id));
  await expect(shown(page, 'Your draft is back.')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'Vehicles')).toBeVisible();
  await expect(shown(page, 'no answer came')).toHaveCount(0);
});
