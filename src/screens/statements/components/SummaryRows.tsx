import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SummaryStep } from '../../../api/statements';
import {
  AppText,
  Divider,
  FittedText,
  IconCircle,
  ListRow,
  RowGroup,
  Sheet,
} from '../../../components';
import { palette } from '../../../theme';
import { useFormat } from '../../../utils';

type Row = SummaryStep['new_rows'][number];

function StatementRow({ row, currency }: { row: Row; currency: string }) {
  const { t } = useTranslation();
  const { formatDate, formatMoney } = useFormat();
  return (
    <ListRow
      title={row.description || t('statements.noDescription')}
      subtitle={formatDate(row.posted_date)}
      numberOfLines={2}
      trailing={
        <View style={styles.amount}>
          <FittedText
            isTabular
            variant="bodyStrong"
            align="right"
            color={Number(row.amount) > 0 ? 'primary' : 'text'}
          >
            {formatMoney(row.amount, currency, { sign: 'always' })}
          </FittedText>
        </View>
      }
    />
  );
}

function RemainderNote({ count }: { count: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    count > 0 && (
      <ListRow
        title={t('statements.summary.more', { total: formatNumber(count) })}
        titleColor="textSecondary"
      />
    )
  );
}

interface Props {
  summary: SummaryStep;
  currency: string;
}

export function NewRows({ summary, currency }: Props) {
  const { t } = useTranslation();
  const remainingCount = summary.new_count - summary.new_rows.length;
  return (
    summary.new_count > 0 && (
      <RowGroup label={t('statements.summary.newRows')}>
        {summary.new_rows.map((row, index) => (
          <StatementRow key={index} row={row} currency={currency} />
        ))}
        {remainingCount > 0 && <RemainderNote count={remainingCount} />}
      </RowGroup>
    )
  );
}

/** The duplicates and the skipped lines, each listed in a sheet. */
export function OmittedRows({ summary, currency }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const [openSheet, setOpenSheet] = useState<'duplicates' | 'skipped'>();
  const { duplicate_rows: duplicates, skipped_lines: skippedLines } = summary;
  const closeSheet = () => setOpenSheet(undefined);
  if (duplicates.length === 0 && skippedLines.length === 0) {
    return null;
  }

  return (
    <>
      <RowGroup label={t('statements.summary.omitted')}>
        {duplicates.length > 0 && (
          <ListRow
            title={t('statements.duplicates.title')}
            value={formatNumber(summary.duplicate_count)}
            leading={<IconCircle icon="copy" color={palette.blue} />}
            onPress={() => setOpenSheet('duplicates')}
          />
        )}
        {skippedLines.length > 0 && (
          <ListRow
            title={t('statements.skipped.title')}
            value={formatNumber(summary.skipped_count)}
            leading={<IconCircle icon="remove-circle" color={palette.amber} />}
            onPress={() => setOpenSheet('skipped')}
          />
        )}
      </RowGroup>
      <Sheet
        isOpen={openSheet === 'duplicates'}
        onClose={closeSheet}
        title={t('statements.duplicates.title')}
      >
        <View>
          <AppText color="textSecondary">
            {t('statements.duplicates.message')}
          </AppText>
          {duplicates.map((row, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <StatementRow row={row} currency={currency} />
            </Fragment>
          ))}
          <RemainderNote count={summary.duplicate_count - duplicates.length} />
        </View>
      </Sheet>
      <Sheet
        isOpen={openSheet === 'skipped'}
        onClose={closeSheet}
        title={t('statements.skipped.title')}
      >
        <View>
          {skippedLines.map(({ line_number: line, reason, text }, index) => (
            <Fragment key={index}>
              {index > 0 && <Divider />}
              <ListRow
                title={t(`statements.skipped.reasons.${reason}`)}
                subtitle={text}
                value={t('statements.line', { line })}
              />
            </Fragment>
          ))}
          <RemainderNote count={summary.skipped_count - skippedLines.length} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ amount: { maxWidth: '48%' } });
