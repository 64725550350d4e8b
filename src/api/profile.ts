import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';

import { useApi } from './ApiContext';
import { getErrorCode } from './ApiError';
import { unwrap, type ApiClient } from './client';
import { createQueryKey, invalidateResources } from './queryKeys';
import type { components } from './schema';

export type Profile = components['schemas']['ProfileResponse'];
export type ProfileCreation = components['schemas']['ProfileCreation'];
export type ProfileUpdate = components['schemas']['ProfileUpdate'];

export const PROFILE_QUERY_KEY = createQueryKey('profile', ['profile']);

// Mutations in one scope run in order, so an older reply never replaces a newer one.
const MUTATION_SCOPE = { id: 'profile' };

async function fetchProfile(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Profile | null> {
  try {
    return await unwrap(api.GET('/profile', { signal }));
  } catch (error) {
    if (getErrorCode(error) === 'onboarding_required') {
      return null;
    }
    throw error;
  }
}

function storeProfile(queryClient: QueryClient, profile: Profile): void {
  queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
  void invalidateResources(queryClient, ['profile']);
}

/** The data is null until the user finishes onboarding. */
export function useProfile() {
  const api = useApi();
  return useQuery({
    queryKey: PROFILE_QUERY_KEY,
    queryFn: ({ signal }) => fetchProfile(api, signal),
  });
}

/** Finishes onboarding: on success the navigator opens Accounts above the tabs. */
export function useCreateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: MUTATION_SCOPE,
    mutationFn: (body: ProfileCreation) =>
      unwrap(api.PUT('/profile', { body })),
    onSuccess: profile => storeProfile(queryClient, profile),
  });
}

export function useUpdateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    scope: MUTATION_SCOPE,
    mutationFn: (body: ProfileUpdate) =>
      unwrap(api.PATCH('/profile', { body })),
    onSuccess: profile => storeProfile(queryClient, profile),
  });
}
