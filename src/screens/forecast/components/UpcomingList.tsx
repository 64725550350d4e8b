import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { UpcomingItem } from '../../../api/forecast';
import { AppText, RowGroup, TextButton } from '../../../components';
import { spacing } from '../../../theme';
import { UpcomingItemRow } from './UpcomingItemRow';

interface Props {
  items: UpcomingItem[];
  currency: string;
}

const PAGE_SIZE = 12;

export function UpcomingList({ items, currency }: Props) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <RowGroup label={t('forecast.upcoming.title')}>
      {items.slice(0, visibleCount).map((item, index) => (
        <UpcomingItemRow key={index} item={item} currency={currency} />
      ))}
      {items.length === 0 && (
        <AppText color="textSecondary" style={styles.emptyMessage}>
          {t('forecast.upcoming.none')}
        </AppText>
      )}
      {items.length > visibleCount && (
        <TextButton
          label={t('forecast.upcoming.showMore')}
          onPress={() => setVisibleCount(visibleCount * 2)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  emptyMessage: { paddingVertical: spacing.lg },
});
