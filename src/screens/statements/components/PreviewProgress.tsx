import { useTranslation } from 'react-i18next';

import { Skeleton, SkeletonRows } from '../../../components';
import { StepHeading } from './StepHeading';

export function PreviewProgress() {
  const { t } = useTranslation();
  return (
    <>
      <StepHeading
        title={t('statements.progress.title')}
        message={t('statements.progress.message')}
      />
      <Skeleton>
        <SkeletonRows count={5} />
      </Skeleton>
    </>
  );
}
