import { forgetSaves } from '@concierge/forms';
import { useSession } from '@concierge/state';
import { toast } from '@concierge/ui';

/** However a sign-in ends, the next person to hold the phone sees none of its messages. */
export function clearMessagesAtSignOut(): void {
  useSession.subscribe(({ token }, before) => {
    if (token || !before.token) return;
    forgetSaves();
    toast.clear();
  });
}
