import { Children, Fragment, isValidElement } from 'react';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ViewProps } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import { Touchable } from './Touchable';

type CardProps = Pick<ViewProps, 'children' | 'style' | 'testID' | 'onLayout'> & {
  onPress?(): unknown;
};

export function Card({ onPress, style, ...props }: CardProps): ReactNode {
  const cardStyle = [styles.card, styles.padded, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...props} style={cardStyle} />
  );
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** Places a divider between its children. */
export function DividedList({ children }: PropsWithChildren): ReactNode {
  return (
    <View>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

/** A card of divided rows. */
export function ListCard({ children, testID }: Pick<ViewProps, 'children' | 'testID'>): ReactNode {
  return (
    <View testID={testID} style={[styles.card, styles.list]}>
      <DividedList>{children}</DividedList>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  padded: { padding: spacing.lg, gap: spacing.md },
  list: { paddingHorizontal: spacing.lg },
  divider: { height: 1, backgroundColor: colors.divider },
});
