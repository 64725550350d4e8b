import { useTranslation } from 'react-i18next';

import type { ImportResult } from '../../../api/statements';
import { ActionButton, EmptyView } from '../../../components';
import { useFormat } from '../../../utils';

interface Props {
  result: ImportResult;
  onReview: () => void;
  /** Set when the file holds another account or currency. */
  onImportMore?: () => void;
  onClose: () => void;
}

export function ImportDone({ result, onReview, onImportMore, onClose }: Props) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormat();
  const count = result.imported_count;
  const [mainAction, ...otherActions] = [
    onImportMore && { label: t('statements.done.more'), onPress: onImportMore },
    count > 0
      ? { label: t('statements.done.review'), onPress: onReview }
      : undefined,
    { label: t('statements.done.close'), onPress: onClose },
  ].filter(action => action !== undefined);
  return (
    <EmptyView
      icon="checkmark-circle"
      title={
        count > 0
          ? t('statements.done.title', { count, total: formatNumber(count) })
          : t('statements.done.upToDate')
      }
      message={t('statements.done.message', {
        name: result.account_name,
        date: formatDate(result.data_end_date),
      })}
      action={mainAction}
    >
      {otherActions.map(action => (
        <ActionButton key={action.label} {...action} variant="secondary" />
      ))}
    </EmptyView>
  );
}
