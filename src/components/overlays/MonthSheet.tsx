import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles, radius, sizes, spacing } from '../../theme';
import { parseDate, toIsoMonth, useFormat } from '../../utils';
import { ActionButton } from '../ui/ActionButton';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { TapTarget } from '../ui/TapTarget';
import type { OverlayProps } from './Overlay';
import { Sheet } from './Sheet';

/** All months have the form `YYYY-MM`, and both bounds are inclusive. */
interface GridProps {
  selectedMonth: string | null;
  minMonth?: string;
  maxMonth?: string;
  onSelect: (month: string) => void;
}

interface Props extends GridProps, OverlayProps {
  title: string;
  /** A button that removes the choice, such as "All months". */
  clearAction?: { label: string; onPress: () => void };
}

const MONTHS_PER_YEAR = 12;

function MonthGrid({
  selectedMonth,
  minMonth = '1970-01',
  maxMonth = '2999-12',
  onSelect,
}: GridProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const styles = useStyles();
  const minYear = parseDate(minMonth).getFullYear();
  const maxYear = parseDate(maxMonth).getFullYear();
  const [requestedYear, setRequestedYear] = useState(() =>
    parseDate(selectedMonth ?? Date.now()).getFullYear(),
  );
  const year = Math.min(Math.max(requestedYear, minYear), maxYear);
  const january = `${year}-01`;
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    toIsoMonth(january, index),
  );

  return (
    <View>
      <View style={styles.yearRow}>
        <IconButton
          icon="chevron-back"
          color="text"
          label={t('common.monthPicker.previousYear')}
          isDisabled={year <= minYear}
          onPress={() => setRequestedYear(year - 1)}
        />
        <AppText variant="section" aria-live="polite">
          {formatDate(january, 'year')}
        </AppText>
        <IconButton
          icon="chevron-forward"
          color="text"
          label={t('common.monthPicker.nextYear')}
          isDisabled={year >= maxYear}
          onPress={() => setRequestedYear(year + 1)}
        />
      </View>
      <View style={styles.grid}>
        {months.map(month => {
          const isSelected = month === selectedMonth;
          return (
            <TapTarget
              key={month}
              role="radio"
              aria-checked={isSelected}
              aria-label={formatDate(month, 'yearMonth')}
              disabled={month < minMonth || month > maxMonth}
              onPress={() => onSelect(month)}
              style={[styles.month, isSelected && styles.selectedMonth]}
            >
              <AppText
                variant="bodyMedium"
                color={isSelected ? 'onPrimary' : 'text'}
              >
                {formatDate(month, 'shortMonth')}
              </AppText>
            </TapTarget>
          );
        })}
      </View>
    </View>
  );
}

export function MonthSheet({
  isOpen,
  onClose,
  title,
  clearAction,
  onSelect,
  ...gridProps
}: Props) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <MonthGrid
        {...gridProps}
        onSelect={month => {
          onClose();
          onSelect(month);
        }}
      />
      {clearAction && (
        <ActionButton
          variant="secondary"
          label={clearAction.label}
          onPress={() => {
            onClose();
            clearAction.onPress();
          }}
        />
      )}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  yearRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.sm,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  month: {
    flexBasis: '30%',
    flexGrow: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceVariant,
  },
  selectedMonth: { backgroundColor: colors.primary },
}));
