import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { FlexStyle, ViewProps } from 'react-native';
import { spacing } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the parent's remaining space. */
  fill?: boolean;
}

export function Stack({ gap, align, justify, fill, style, ...props }: StackProps): ReactNode {
  const layout = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
  };
  return <View {...props} style={[layout, style]} />;
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Replaces `gap` between wrapped lines. */
  rowGap?: number;
}

export function Row({ wrap, rowGap, style, ...props }: RowProps): ReactNode {
  return (
    <Stack
      gap="sm"
      align="center"
      {...props}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap', rowGap }, style]}
    />
  );
}

/** Text with `trailing` at its side, or beneath it when large text would leave the text too narrow. */
export function SplitRow({
  trailing,
  children,
  ...props
}: Pick<StackProps, 'children' | 'align' | 'fill'> & { trailing: ReactNode }): ReactNode {
  return (
    <Row wrap rowGap={spacing.xs} {...props}>
      <View style={styles.splitText}>{children}</View>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  splitText: { flexBasis: 152, flexGrow: 1, flexShrink: 1 },
});
