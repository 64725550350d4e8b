import { StyleSheet } from 'react-native';

import { Panel, Skeleton, SkeletonBlock } from '../../../components';
import { spacing } from '../../../theme';

function CardSkeleton() {
  return (
    <Panel style={styles.card}>
      <SkeletonBlock height={116} />
      <SkeletonBlock width="40%" />
      <SkeletonBlock height={6} />
      <SkeletonBlock width="70%" />
    </Panel>
  );
}

export function CardsSkeleton() {
  return (
    <Skeleton>
      <CardSkeleton />
      <CardSkeleton />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
