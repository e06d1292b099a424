import { builtInPrivacyUrl } from '@concierge/device';
import { useGetPrivacyPolicy } from '../generated';

/** The web app is built once for every provider, so it learns the address from its server. */
export function usePrivacyUrl(): string | undefined {
  const builtIn = builtInPrivacyUrl();
  const served = useGetPrivacyPolicy({ query: { enabled: !builtIn } });
  return builtIn ?? served.data?.url ?? undefined;
}
