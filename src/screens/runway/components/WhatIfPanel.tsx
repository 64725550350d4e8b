import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlannedItem } from '../../../api/plannedItems';
import type { RunwayReport } from '../../../api/reports';
import {
  AmountText,
  AppText,
  IconCircle,
  ListRow,
  Panel,
  TextButton,
} from '../../../components';
import { PLAN_COLOR } from '../../../components/reports';
import { useIsOnline } from '../../../state/hooks';
import { palette } from '../../../theme';
import { toIsoMonth, useFormat } from '../../../utils';
import { PlannedItemSheet } from './PlannedItemSheet';
import { WhatIfResult } from './WhatIfResult';

export function WhatIfPanel({ report }: { report: RunwayReport }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const isOnline = useIsOnline();
  const [editor, setEditor] = useState<{ item?: PlannedItem }>();
  const currentMonth = toIsoMonth(report.today);

  function renderItem(item: PlannedItem) {
    const month = formatDate(item.month, 'yearMonth');
    const isPast = item.month < currentMonth;
    return (
      <ListRow
        key={item.id}
        leading={
          <IconCircle
            icon="calendar"
            color={isPast ? palette.gray : PLAN_COLOR}
            size={36}
          />
        }
        title={item.label}
        subtitle={isPast ? t('runway.whatIf.pastMonth', { month }) : month}
        numberOfLines={2}
        figure={
          <AmountText
            isSigned
            amount={item.amount}
            currency={item.currency}
            precision="whole"
          />
        }
        hasChevron={false}
        onPress={() => setEditor({ item })}
      />
    );
  }

  return (
    <Panel
      title={t('runway.whatIf.title')}
      action={
        <TextButton
          icon="add"
          label={t('runway.whatIf.add')}
          aria-label={t('runway.plannedItem.addTitle')}
          isDisabled={!isOnline}
          onPress={() => setEditor({})}
        />
      }
    >
      {report.planned_items.length === 0 && (
        <AppText variant="secondary" color="textSecondary">
          {t('runway.whatIf.empty')}
        </AppText>
      )}
      {report.planned_items.map(renderItem)}
      {report.what_if && <WhatIfResult whatIf={report.what_if} />}
      <PlannedItemSheet
        isOpen={editor !== undefined}
        onClose={() => setEditor(undefined)}
        item={editor?.item}
        currency={editor?.item?.currency ?? report.base_currency}
        currentMonth={currentMonth}
      />
    </Panel>
  );
}
