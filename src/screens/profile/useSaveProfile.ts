import { useUpdateProfile, type ProfileUpdate } from '../../api/profile';
import { showResultToast } from '../../components';

/** Updates the profile and reports the result in a toast. */
export function useSaveProfile() {
  const { mutateAsync, isPending, isSuccess } = useUpdateProfile();

  function saveProfile(update: ProfileUpdate): void {
    void showResultToast(mutateAsync(update), t => t('profile.saved'));
  }

  return { saveProfile, isPending, isSuccess };
}
