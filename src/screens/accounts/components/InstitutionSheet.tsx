import { useTranslation } from 'react-i18next';

import type { Institution } from '../../../api/bankLink';
import { Banner, IconCircle, OptionSheet } from '../../../components';
import { palette } from '../../../theme';

interface Props {
  institutions: Institution[];
  isOpen: boolean;
  onClose: () => void;
  onSelect: (institution: Institution) => void;
}

const MAX_COUNT_WITHOUT_SEARCH = 7;

export function InstitutionSheet({
  institutions,
  onSelect,
  ...sheetProps
}: Props) {
  const { t } = useTranslation();
  const options = institutions.map(({ id, name }) => ({
    value: id,
    label: name,
    leading: <IconCircle icon="business" color={palette.blue} size={40} />,
  }));

  function selectInstitution(institutionId: string) {
    const institution = institutions.find(({ id }) => id === institutionId);
    if (institution) {
      onSelect(institution);
    }
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('accounts.institutions.title')}
      options={options}
      onSelect={selectInstitution}
      searchLabel={
        institutions.length > MAX_COUNT_WITHOUT_SEARCH
          ? t('accounts.institutions.search')
          : undefined
      }
      footer={
        <Banner
          tone="neutral"
          icon="lock-closed"
          message={t('accounts.institutions.privacy')}
        />
      }
    />
  );
}
