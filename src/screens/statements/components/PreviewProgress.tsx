import { useTranslation } from 'react-i18next';

import { Panel, Skeleton, SkeletonRows } from '../../../components';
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
        <Panel>
          <SkeletonRows count={5} />
        </Panel>
      </Skeleton>
    </>
  );
}
