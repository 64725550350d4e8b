import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, IconButton } from '../../../components';
import { spacing } from '../../../theme';
import { ActionSheet, type SheetAction } from '../../../components/query';

interface Props {
  title: string;
  subtitle: string;
  badge?: ReactNode;
  /** The name of what `actions` apply to. */
  menuTitle: string;
  actions: SheetAction[];
  isPending?: boolean;
}

/** The first row of a connection's or an imported account's card, with its menu. */
export function SourceHeader({
  title,
  subtitle,
  badge,
  menuTitle,
  actions,
  isPending,
}: Props) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <View style={styles.row}>
      <View style={styles.summary}>
        <View style={styles.labels}>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        </View>
        {badge}
      </View>
      <IconButton
        icon="ellipsis-horizontal"
        size={20}
        label={t('accounts.actions.menu', { name: menuTitle })}
        isPending={isPending}
        onPress={() => setIsMenuOpen(true)}
        style={styles.menuButton}
      />
      <ActionSheet
        title={menuTitle}
        actions={actions}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  // The badge moves below the labels when they do not fit side by side.
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  labels: { maxWidth: '100%' },
  menuButton: { marginRight: -spacing.md },
});
