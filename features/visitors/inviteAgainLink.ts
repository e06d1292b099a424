import { links } from '@concierge/rules';

export const inviteAgainLink = (pastVisitorId: string) => `${links.newVisitor}?again=${pastVisitorId}`;
