import { confirmContact, getMe, requestContactCode, useResident } from '@concierge/client';
import { useStrings } from '@concierge/i18n';
import { contactKind } from '@concierge/rules';
import { asFailure, explainFailure, fieldFailure, isRefusal } from '@concierge/ui';
import { useEffect, useRef, useState } from 'react';
import type { PendingContact } from './components/codeSheet';
import { strings } from './strings';

/** Changes an e-mail or phone through the code sent to it. `pending` is for the sheet that asks for the code. */
export function useContactChange() {
  const t = useStrings(strings);
  const { id: residentId } = useResident();
  const [pending, setPending] = useState<PendingContact>();

  // A save outlives the form, and must not wait for a code that can no longer be typed.
  const formClosed = useRef<Promise<void>>(undefined);
  useEffect(() => {
    let close = () => {};
    formClosed.current = new Promise((resolve) => (close = resolve));
    return close;
  }, []);

  async function change(identifier: string): Promise<void> {
    const kind = contactKind(identifier);
    const isOnRecord = async () =>
      (await getMe()).residents.some((record) => record.id === residentId && record[kind] === identifier);
    // An earlier try may have gone through without its reply.
    if (await isOnRecord()) return;
    await requestContactCode({ identifier }, { residentId }).catch((error: unknown) => {
      throw fieldFailure(kind, explainFailure(error));
    });

    let confirmed = false;
    let mayHaveArrived = false;
    let refusal: string | undefined;
    const sheetDone = new Promise<void>((onClose) => {
      const onCode = async (code: string) => {
        try {
          await confirmContact({ identifier, code }, { residentId });
          confirmed = true;
        } catch (error) {
          mayHaveArrived ||= !isRefusal(error);
          refusal = asFailure(error).fields?.identifier;
          confirmed = mayHaveArrived && (await isOnRecord());
          if (!confirmed && !refusal) throw error;
        }
        onClose();
      };
      setPending({ identifier, answers: { onCode, onClose } });
    });
    await Promise.race([sheetDone, formClosed.current]);
    setPending({ identifier });
    if (!confirmed && !(await isOnRecord())) throw fieldFailure(kind, refusal ?? t('code.unconfirmed'));
  }

  return { change, pending, closeSheet: () => setPending(undefined) };
}
