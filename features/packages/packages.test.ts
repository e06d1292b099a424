import { links } from '@concierge/rules';
import { openApp } from '@testing/app';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

/** The pull-to-refresh of the screen on top. */
const refreshControl = () =>
  screen.container.queryAll(({ props }) => !!props.refreshControl).at(-1).props.refreshControl.props;

test('a pull refreshes a list and a detail, and spins until the answer is in', async () => {
  const { unit, resident } = await server.addHome();
  const { id } = await server.put('packages', { unit_id: unit.id, carrier: 'Correios' });
  async function pullToSee(carrier) {
    // Written behind the server's back, so that no frame tells of it. The open transaction holds up the answer.
    await server.db.transaction().execute(async (tx) => {
      await tx.updateTable('packages').set({ carrier }).where('id', '=', id).execute();
      await act(() => refreshControl().onRefresh());
      expect(refreshControl().refreshing).toBe(true);
    });
    await screen.findByText(carrier);
    await waitFor(() => expect(refreshControl().refreshing).toBe(false));
  }

  await openApp(resident, links.packages);
  await screen.findByText('Correios');
  await pullToSee('Jadlog');
  await fireEvent.press(screen.getByRole('button', { name: /Jadlog/ }));
  await screen.findByText('All packages');
  await pullToSee('Loggi');
});
