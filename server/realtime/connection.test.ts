import { expect, onTestFinished, test } from 'vitest';
import { ok, openSocket, postgresUrl, startTestServer } from '../testing/index.ts';
import { sendFrame } from './connection.ts';

test.skipIf(postgresUrl)(
  'a client that stops reading is dropped, and others still get their alerts',
  async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const { condominium, unit, resident } = await server.addHome();
    const stuck = await openSocket(`${server.url}/ws?token=${resident.token}`);
    const [serverEnd] = server.app.websocketServer.clients;
    const reading = await openSocket(`${server.url}/ws?token=${resident.token}`);
    stuck.socket.pause();

    // The system's own buffers take megabytes before the server has to hold any.
    let mostHeld = 0;
    for (let sent = 0; sent < 100_000 && serverEnd.readyState === serverEnd.OPEN; sent++) {
      mostHeld = Math.max(mostHeld, serverEnd.bufferedAmount);
      sendFrame(serverEnd, { type: 'alert', filler: 'x'.repeat(1_000) });
    }
    expect(mostHeld).toBeLessThan(300_000);
    await expect.poll(() => server.app.websocketServer.clients.has(serverEnd)).toBe(false);

    const { serial } = await server.addRemote(unit);
    await ok(server.reportBattery(condominium, [{ serial, at: new Date(), battery_pct: 15 }]));
    await expect.poll(() => reading.frames).toMatchObject([{ type: 'alert' }]);
    stuck.socket.resume();
    expect(await stuck.closed).toBe(1006);
  },
);
