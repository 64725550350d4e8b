import { useEffect } from 'react';
import { getTimeZone } from 'react-native-localize';

import { useProfile, useUpdateProfile } from '../api/profile';
import { selectIsForeground } from '../state/connectivitySlice';
import { useAppDispatch, useAppSelector, useIsOnline } from '../state/hooks';
import { profileLockUpdated } from '../state/lockSlice';
import {
  profileLanguageReceived,
  timeZoneReported,
} from '../state/preferencesSlice';
import { onboardingCompleted } from '../state/sessionSlice';

function useSendLanguage(canSend: boolean): void {
  const { mutate: updateProfile } = useUpdateProfile();
  const pendingLanguage = useAppSelector(({ preferences }) =>
    preferences.isLanguagePending ? preferences.language : null,
  );

  useEffect(() => {
    if (canSend && pendingLanguage !== null) {
      updateProfile({ language: pendingLanguage });
    }
  }, [canSend, pendingLanguage, updateProfile]);
}

/** The lock belongs to this phone. The profile only tells a new phone to offer it. */
function useSendLockSetting(canSend: boolean): void {
  const dispatch = useAppDispatch();
  const { mutate: updateProfile } = useUpdateProfile();
  const pendingSetting = useAppSelector(({ lock }) =>
    lock.isProfilePending ? lock.mode !== 'off' : null,
  );

  useEffect(() => {
    if (canSend && pendingSetting !== null) {
      updateProfile(
        { lock_enabled: pendingSetting },
        { onSuccess: () => dispatch(profileLockUpdated(pendingSetting)) },
      );
    }
  }, [canSend, dispatch, pendingSetting, updateProfile]);
}

/**
 * Sends the time zone when it differs from the one this phone last sent.
 * Comparing with the profile would make two phones overwrite each other forever.
 */
function useSendTimeZone(canSend: boolean): void {
  const dispatch = useAppDispatch();
  const { mutate: updateProfile } = useUpdateProfile();
  const reportedTimeZone = useAppSelector(
    state => state.preferences.reportedTimeZone,
  );

  useEffect(() => {
    const timeZone = getTimeZone();
    if (canSend && timeZone !== reportedTimeZone) {
      updateProfile(
        { time_zone: timeZone },
        { onSuccess: () => dispatch(timeZoneReported(timeZone)) },
      );
    }
  }, [canSend, dispatch, reportedTimeZone, updateProfile]);
}

/**
 * Keeps the profile and this phone's state in step. A failed update is sent
 * again on the next reconnection or return to the foreground.
 */
export function useProfileSync(): void {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isForeground = useAppSelector(selectIsForeground);
  const { data: profile, dataUpdatedAt, isStale } = useProfile();
  const hasProfile = Boolean(profile);
  // A profile restored from storage is stale and may predate the stored language.
  const profileLanguage = isStale ? undefined : profile?.language;

  useEffect(() => {
    if (hasProfile) {
      dispatch(onboardingCompleted());
    }
  }, [dispatch, hasProfile]);

  useEffect(() => {
    if (profileLanguage !== undefined) {
      dispatch(profileLanguageReceived(profileLanguage));
    }
  }, [dataUpdatedAt, dispatch, profileLanguage]);

  const canSend = hasProfile && isOnline && isForeground;
  useSendLanguage(canSend);
  useSendLockSetting(canSend);
  useSendTimeZone(canSend);
}
