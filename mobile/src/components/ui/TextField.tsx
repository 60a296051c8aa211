import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import type { TextInput as NativeTextInput } from 'react-native';
import { TextInput } from 'react-native-paper';
import type { TextInputProps } from 'react-native-paper';
import { colors, maxFontScales, radii } from '../../theme';
import { FieldMessage } from './FieldMessage';
import type { FieldMessageProps } from './FieldMessage';
import { Stack } from './Stack';

export interface TextFieldProps
  extends Omit<TextInputProps, 'label' | 'error' | 'ref'>, FieldMessageProps {
  label: string;
  ref?: Ref<NativeTextInput>;
}

export function TextField({ label, error, hint, ...props }: TextFieldProps): ReactNode {
  return (
    <Stack gap="xs">
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        error={Boolean(error)}
        maxFontSizeMultiplier={maxFontScales.input}
        outlineStyle={styles.outline}
        style={styles.input}
        contentStyle={props.multiline && styles.multiline}
        {...props}
      />
      <FieldMessage error={error} hint={hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  input: { backgroundColor: colors.surface },
  outline: { borderRadius: radii.control, borderWidth: 1.5 },
  multiline: { minHeight: 104 },
});
