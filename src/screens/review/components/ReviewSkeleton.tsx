import { StyleSheet, View } from 'react-native';

import { Panel, Skeleton, SkeletonBlock } from '../../../components';
import { sizes, spacing } from '../../../theme';

export function ReviewSkeleton() {
  return (
    <Skeleton>
      <Panel style={styles.card}>
        <SkeletonBlock isRound width={64} height={64} />
        <SkeletonBlock width="40%" height={20} />
        <SkeletonBlock width="65%" height={40} />
        <SkeletonBlock width="45%" />
        <SkeletonBlock height={84} />
      </Panel>
      <View style={styles.buttons}>
        <SkeletonBlock width="48%" height={sizes.control} />
        <SkeletonBlock width="48%" height={sizes.control} />
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, padding: spacing.xl },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});
