import { saveSignIn, useSession } from '@concierge/state';
import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { join } from 'node:path';
import { queryClient } from '../../client/cache/queryClient';
// Compiles most of the app before the first test's time starts to run.
import '../app/_layout';

/** Starts the app's real routes on whatever the phone has stored. Timers stay real, as the server is real. */
export function startApp(link = '/') {
  return render(<ExpoRoot context={getMockContext(join(__dirname, '../app'))} location={link} />);
}

/** Starts the app signed in, in that resident's unit. */
export async function openApp({ token, id }, link = '/') {
  await saveSignIn({ token, residentId: id ?? null });
  useSession.setState({ ready: false });
  return startApp(link);
}

/** Ends the app as the system would: memory is lost and storage stays. */
export async function killApp() {
  if (!screen.isDetached) await screen.unmount();
  queryClient.clear();
  useSession.setState({ ready: false, token: null, residentId: null });
}

afterEach(killApp);
