import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Divider } from '../ui/Divider';
import { Panel } from '../ui/Panel';
import { GroupLabel } from './GroupLabel';

interface Props {
  label?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each pair of children. */
export function RowGroup({ label, children }: Props) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {label !== undefined && <GroupLabel label={label} />}
      <Panel style={styles.panel}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xs / 2 },
});
