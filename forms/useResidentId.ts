import { useSession } from '@concierge/state';

/** The chosen resident record, whose drafts the forms keep. */
export const useResidentId = () => useSession(({ residentId }) => residentId) ?? '';
