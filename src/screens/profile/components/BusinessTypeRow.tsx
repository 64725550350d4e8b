import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Profile } from '../../../api/profile';
import { Banner, IconCircle, ListRow, OptionSheet } from '../../../components';
import { BUSINESS_TYPES } from '../../../components/business';
import { useOfflineReason } from '../../../components/query';
import { palette } from '../../../theme';
import { useSaveProfile } from '../useSaveProfile';

export function BusinessTypeRow({
  businessType,
}: {
  businessType: Profile['business_type'];
}) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const { saveProfile, isPending } = useSaveProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={t('common.business.type')}
        subtitle={offlineReason}
        value={t(`common.business.types.${businessType}.name`)}
        leading={<IconCircle icon="storefront" color={palette.orange} />}
        isDisabled={offlineReason !== undefined}
        isPending={isPending}
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('common.business.type')}
        options={BUSINESS_TYPES.map(({ type, icon, color }) => ({
          value: type,
          label: t(`common.business.types.${type}.name`),
          description: t(`common.business.types.${type}.description`),
          leading: <IconCircle icon={icon} color={color} size={40} />,
        }))}
        selectedValue={businessType}
        onSelect={type =>
          type !== businessType && saveProfile({ business_type: type })
        }
        footer={<Banner tone="neutral" message={t('profile.typeChangeNote')} />}
      />
    </>
  );
}
