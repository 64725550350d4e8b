import {
  useIsMutating,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { AuthBrowser } from '../services/authBrowser';
import { useServices } from '../services/ServicesContext';
import { useApi } from './ApiContext';
import { unwrap, type ApiClient } from './client';
import { createQueryKey, invalidateResources } from './queryKeys';
import type { components } from './schema';

export type Institution = components['schemas']['Institution'];
type LinkRequest = components['schemas']['LinkSessionCreate'];

type LinkResult =
  | { outcome: 'linked'; connectionId: string }
  | { outcome: 'cancelled' | 'denied' | 'failed' };

const LINK_MUTATION_KEY = ['bankLink'];

/** React Native's URLSearchParams cuts a value at its first `=`, and codes are often base64. */
function getQueryParameter(url: string, name: string): string | undefined {
  const value = new RegExp(`[?&]${name}=([^&#]*)`).exec(url)?.[1];
  return value && decodeURIComponent(value);
}

async function linkBank(
  api: ApiClient,
  authBrowser: AuthBrowser,
  request: LinkRequest,
): Promise<LinkResult> {
  const { authorization_url: authorizationUrl } = await unwrap(
    api.POST('/link-sessions', { body: request }),
  );
  const result = await authBrowser.openAuthSession(authorizationUrl);
  if (result.type === 'cancelled') {
    return { outcome: 'cancelled' };
  }
  if (getQueryParameter(result.url, 'error') === 'access_denied') {
    return { outcome: 'denied' };
  }
  const code = getQueryParameter(result.url, 'code');
  const state = getQueryParameter(result.url, 'state');
  if (!code || !state) {
    return { outcome: 'failed' };
  }
  const connection = await unwrap(
    api.POST('/connections', { body: { code, state } }),
  );
  return { outcome: 'linked', connectionId: connection.id };
}

export function useInstitutions() {
  const api = useApi();
  return useQuery({
    queryKey: createQueryKey('institutions', []),
    queryFn: async ({ signal }) =>
      (await unwrap(api.GET('/institutions', { signal }))).institutions,
  });
}

/** Runs the whole link flow: the link session, the bank's consent page and the code exchange. */
export function useLinkBank() {
  const api = useApi();
  const { authBrowser } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: LINK_MUTATION_KEY,
    mutationFn: (request: LinkRequest) => linkBank(api, authBrowser, request),
    onSuccess: ({ outcome }) =>
      outcome === 'linked' && invalidateResources(queryClient, ['accounts']),
  });
}

/** The system shows one auth browser at a time, so a running flow blocks all others. */
export function useIsLinkInProgress(): boolean {
  return useIsMutating({ mutationKey: LINK_MUTATION_KEY }) > 0;
}
