import { saveSignIn } from '@concierge/state';
import '@testing/app';
import { phone } from '@testing/phone';
import { render, waitFor } from '@testing-library/react-native';
import { ClientProvider, queuePushChannel, useAccount, usePush } from '../index';

function Listener({ channel }) {
  usePush(channel, { onOpen() {}, onUnannounced() {} });
  return null;
}

const WhenReady = ({ children }) => useAccount().status === 'ready' && children;

test("the queue channel's token reaches the server, and its alerts become notifications in order", async () => {
  const { resident } = await server.addHome();
  const alert = (id) => ({
    id,
    resident_id: resident.id,
    type: 'package_arrived',
    title: 'A package',
    body: '',
  });
  const channel = queuePushChannel('from-the-queue');
  phone.permission = 'granted';
  channel.enqueue(alert('waiting'));

  await saveSignIn({ token: resident.token, residentId: resident.id });
  await render(
    <ClientProvider>
      <WhenReady>
        <Listener channel={channel} />
      </WhenReady>
    </ClientProvider>,
  );
  const stored = server.db.selectFrom('residents').select('push_token').where('id', '=', resident.id);
  await waitFor(async () => expect((await stored.executeTakeFirst()).push_token).toBe('from-the-queue'));

  channel.enqueue(alert('live'));
  await waitFor(() =>
    expect(phone.notified.map(({ identifier }) => identifier)).toEqual(['waiting', 'live']),
  );
});
