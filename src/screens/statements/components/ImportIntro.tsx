import { useTranslation } from 'react-i18next';

import {
  ActionButton,
  Banner,
  IconCircle,
  ListRow,
  RowGroup,
} from '../../../components';
import { palette } from '../../../theme';
import { useOfflineReason } from '../../../components/query';
import { ImportFrame } from './ImportFrame';
import { StepHeading } from './StepHeading';

const STEPS = [
  { key: 'download', icon: 'download', color: palette.blue },
  { key: 'preview', icon: 'eye', color: palette.violet },
  { key: 'repeat', icon: 'repeat', color: palette.green },
] as const;

interface Props {
  onPick: () => void;
  isPicking: boolean;
  onBack: () => void;
}

export function ImportIntro({ onPick, isPicking, onBack }: Props) {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  return (
    <ImportFrame
      onBack={onBack}
      footer={
        <ActionButton
          label={t('statements.intro.chooseFile')}
          icon="folder-open"
          onPress={onPick}
          isPending={isPicking}
          disabledReason={offlineReason}
        />
      }
    >
      <StepHeading
        title={t('statements.intro.title')}
        message={t('statements.intro.message')}
      />
      <RowGroup>
        {STEPS.map(({ key, icon, color }) => (
          <ListRow
            key={key}
            title={t(`statements.intro.steps.${key}.title`)}
            subtitle={t(`statements.intro.steps.${key}.message`)}
            leading={<IconCircle icon={icon} color={color} size={40} />}
          />
        ))}
      </RowGroup>
      <Banner
        tone="positive"
        icon="lock-closed"
        message={t('statements.intro.privacy')}
      />
    </ImportFrame>
  );
}
