import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/profile';
import type { StackScreenProps } from '../../app/navigation/types';
import { Screen, ScreenHeader, Skeleton, SkeletonRows } from '../../components';
import { QueryView } from '../../components/query';
import { BusinessForm } from './components/BusinessForm';

export function BusinessDetailsScreen({
  navigation,
}: StackScreenProps<'BusinessDetails'>) {
  const { t } = useTranslation();
  const profileQuery = useProfile();
  return (
    <Screen
      header={
        <ScreenHeader
          title={t('profile.details.title')}
          onBack={navigation.goBack}
        />
      }
    >
      <QueryView
        query={profileQuery}
        skeleton={
          <Skeleton>
            <SkeletonRows count={3} />
          </Skeleton>
        }
      >
        {profile =>
          profile && (
            <BusinessForm profile={profile} onSaved={navigation.goBack} />
          )
        }
      </QueryView>
    </Screen>
  );
}
