import { links, minuteMs } from '@concierge/rules';
import { openApp } from '@testing/app';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

test.each([
  ['(11) 3456-7890', links.panic, 'tel:+551134567890'],
  ['0800 123 4567', links.inbox, 'tel:08001234567'],
])('when nobody answers, %s is dialled from %s as %s', async (concierge_phone, link, dialled) => {
  const { resident, api } = await server.addHome({ condominium: { concierge_phone } });
  server.clock.advance(-minuteMs);
  await api.post('/panic', {});
  server.clock.release();
  await openApp(resident, link);
  await screen.findByText(/No operator has answered/);
  await fireEvent.press(screen.getByRole('button', { name: /^Call/ }));
  expect(Linking.openURL).toHaveBeenLastCalledWith(dialled);
});
