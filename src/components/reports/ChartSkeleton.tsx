import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../feedback/Skeleton';
import { Panel } from '../ui/Panel';

/** The loading state of a screen with a chart above a list. */
export function ChartSkeleton() {
  return (
    <Skeleton>
      <Panel style={styles.chart}>
        <SkeletonBlock width="40%" />
        <SkeletonBlock height={180} />
      </Panel>
      <SkeletonRows count={4} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  chart: { gap: spacing.lg },
});
