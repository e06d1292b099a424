import { links } from '@concierge/rules';
import { openApp } from '@testing/app';
import { phone } from '@testing/phone';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Alert } from 'react-native';

// Only a phone can turn the drawing into a picture. These bytes stand for it.
const picture = [137, 80, 78, 71, 255];
jest.mock('react-native-svg/lib/commonjs/fabric/NativeSvgViewModule', () => ({
  default: { toDataURL: (_view, _size, done) => done(btoa('\x89PNG\xff')) },
}));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name, disabled: false }));

async function openVisitor() {
  const { unit, resident, api } = await server.addHome();
  const { id } = await server.put('visitors', {
    unit_id: unit.id,
    name: 'João Pereira',
    document: '413368521',
    valid_from: '2020-01-01T00:00',
    valid_until: '2100-01-01T00:00',
    recurring: true,
  });
  await openApp(resident, links.visitor(id));
  return { status: async () => (await api.get(`/visitors/${id}`)).body.status };
}

test("the QR code goes to the phone's share sheet as a picture", async () => {
  await openVisitor();
  await press('Send QR');
  await press('Share QR code');
  await waitFor(() => expect(phone.shared).toMatchObject([{ mimeType: 'image/png' }]));
  const file = new File(phone.shared[0].uri);
  expect(decodeURI(file.uri)).toMatch(/\/QR João Pereira\.png$/);
  expect([...(await file.bytes())]).toEqual(picture);
});

test("the system's dialog cancels a pass only by its destructive button", async () => {
  const { status } = await openVisitor();
  const dialog = jest.spyOn(Alert, 'alert');
  const answer = (respond) => {
    dialog.mockImplementationOnce((_title, _body, [keep, cancel], { onDismiss }) =>
      respond({ keep, cancel, onDismiss }),
    );
    return press('Cancel pass');
  };
  await answer(({ keep }) => keep.onPress());
  await answer(({ onDismiss }) => onDismiss());
  expect(await status()).toBe('active');
  expect(dialog).toHaveBeenLastCalledWith(
    'Cancel the pass of João Pereira?',
    expect.stringContaining('cannot be undone'),
    [
      expect.objectContaining({ text: 'Keep it', style: 'cancel' }),
      expect.objectContaining({ text: 'Cancel pass', style: 'destructive' }),
    ],
    expect.anything(),
  );

  await answer(({ cancel }) => cancel.onPress());
  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(await status()).toBe('cancelled');
});
