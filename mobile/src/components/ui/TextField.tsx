import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { TextInput as NativeTextInput } from 'react-native';
import { TextInput } from 'react-native-paper';
import type { TextInputProps } from 'react-native-paper';
import { colors, maxFontScales, radii, sizes, spacing } from '../../theme';
import { FieldFrame } from './FieldFrame';
import type { FieldMessageProps } from './FieldMessage';

export interface TextFieldProps
  extends Omit<TextInputProps, 'label' | 'error' | 'ref'>, FieldMessageProps {
  label: string;
  ref?: Ref<NativeTextInput>;
}

export function TextField({ label, error, hint, ...props }: TextFieldProps): ReactNode {
  return (
    <FieldFrame label={label} error={error} hint={hint}>
      <TextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(error)}
        maxFontSizeMultiplier={maxFontScales.input}
        outlineStyle={styles.outline}
        style={[styles.input, !props.multiline && styles.singleLine]}
        contentStyle={props.multiline && styles.multiline}
        {...props}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.surface },
  singleLine: { height: sizes.control },
  outline: { borderRadius: radii.control, borderWidth: 1.5 },
  multiline: { minHeight: 104, paddingTop: spacing.lg, paddingBottom: spacing.lg },
});
