import { StyleSheet, View } from 'react-native';

import {
  Panel,
  Skeleton,
  SkeletonBlock,
  SkeletonRows,
} from '../../../components';
import { spacing } from '../../../theme';

function TileSkeleton() {
  return (
    <Panel style={styles.tile}>
      <SkeletonBlock isRound width={28} height={28} />
      <SkeletonBlock width="70%" height={20} />
      <SkeletonBlock width="50%" height={10} />
    </Panel>
  );
}

export function HomeSkeleton() {
  return (
    <Skeleton>
      <View style={styles.row}>
        <TileSkeleton />
        <TileSkeleton />
      </View>
      <View style={styles.row}>
        <TileSkeleton />
        <TileSkeleton />
      </View>
      <SkeletonRows count={3} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, gap: spacing.sm },
});
