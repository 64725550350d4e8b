import { useUpdateProfile, type ProfileUpdate } from '../../api/profile';
import { showErrorToast, showToast } from '../../components';

/** Updates the profile and reports the result in a toast. */
export function useSaveProfile() {
  const { mutateAsync, isPending, isSuccess } = useUpdateProfile();

  function saveProfile(update: ProfileUpdate): void {
    mutateAsync(update).then(
      () => showToast({ message: t => t('profile.saved') }),
      showErrorToast,
    );
  }

  return { saveProfile, isPending, isSuccess };
}
