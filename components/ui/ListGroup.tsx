import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/theme';

import { Panel } from './Panel';

/** A panel with a divider between its rows. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Panel style={styles.group}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 2 },
  divider: { height: 1, backgroundColor: colors.divider },
});
