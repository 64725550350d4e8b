import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useSetDismissal,
  type RecurringItem,
  type RecurringItemsReport,
} from '../../../api/forecast';
import {
  RowGroup,
  Sheet,
  showErrorToast,
  showToast,
} from '../../../components';
import { RecurringItemDetails } from './RecurringItemDetails';
import { RecurringItemRow } from './RecurringItemRow';

const GROUPS = ['bills', 'income', 'dismissed'] as const;

function getGroup(item: RecurringItem): (typeof GROUPS)[number] {
  if (item.is_dismissed) {
    return 'dismissed';
  }
  return Number(item.amount) < 0 ? 'bills' : 'income';
}

export function RecurringItemList({
  report,
}: {
  report: RecurringItemsReport;
}) {
  const { t } = useTranslation();
  const [selectedItem, setSelectedItem] = useState<RecurringItem>();
  const setDismissal = useSetDismissal();

  // mutateAsync still settles after the screen unmounts, which the toast's Undo outlives.
  async function saveDismissal(item: RecurringItem, isDismissed: boolean) {
    try {
      await setDismissal.mutateAsync({ key: item.key, isDismissed });
    } catch (error) {
      showErrorToast(error);
      return;
    }
    setSelectedItem(undefined);
    const { name } = item;
    showToast(
      isDismissed
        ? {
            message: translate =>
              translate('forecast.recurring.dismissed', { name }),
            action: {
              label: translate => translate('forecast.recurring.undo'),
              onPress: () => saveDismissal(item, false),
            },
          }
        : {
            message: translate =>
              translate('forecast.recurring.restored', { name }),
          },
    );
  }

  return (
    <>
      {GROUPS.map(group => {
        const items = report.items.filter(item => getGroup(item) === group);
        return (
          items.length > 0 && (
            <RowGroup
              key={group}
              label={t(`forecast.recurring.groups.${group}`)}
            >
              {items.map(item => (
                <RecurringItemRow
                  key={item.key}
                  item={item}
                  currency={report.base_currency}
                  onPress={() => setSelectedItem(item)}
                />
              ))}
            </RowGroup>
          )
        );
      })}
      <Sheet
        isOpen={selectedItem !== undefined}
        title={selectedItem?.name ?? ''}
        onClose={() => setSelectedItem(undefined)}
      >
        {selectedItem && (
          <RecurringItemDetails
            item={selectedItem}
            currency={report.base_currency}
            isPending={setDismissal.isPending}
            onToggleDismissal={() =>
              saveDismissal(selectedItem, !selectedItem.is_dismissed)
            }
          />
        )}
      </Sheet>
    </>
  );
}
