import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FieldMessage, IconButton, ListCard, Row, Stack, Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import type { FormField, FormSection } from '../formSections';

interface FormSectionListProps {
  sections: FormSection[];
  /** Adds a copy button to each value. */
  onCopy?(value: string): void;
}

function FieldRow({
  field: { id, label, value },
  onCopy,
}: { field: FormField } & Pick<FormSectionListProps, 'onCopy'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row testID={`permit-field-${id}`} style={styles.row}>
      <Stack fill>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        {value === null ? (
          <Text color="warning">{t('permits.missingValue')}</Text>
        ) : (
          <Text variant="bodyStrong">{value}</Text>
        )}
      </Stack>
      {onCopy && value !== null && (
        <IconButton
          icon={Copy}
          color="accent"
          label={t('permits.copyField', { label })}
          onPress={() => onCopy(value)}
        />
      )}
    </Row>
  );
}

export function FormSectionList({ sections, onCopy }: FormSectionListProps): ReactNode {
  return sections.map(({ id, title, fields, otherItems }) => (
    <Stack key={id} gap="sm">
      <Text variant="subheading" role="heading">
        {title}
      </Text>
      {fields.length > 0 && (
        <ListCard>
          {fields.map(field => (
            <FieldRow key={field.id} field={field} onCopy={onCopy} />
          ))}
        </ListCard>
      )}
      {otherItems !== null && <FieldMessage hint={otherItems} />}
    </Stack>
  ));
}

const styles = StyleSheet.create({
  // The negative margin aligns the copy icon, not its larger target, with the card's padding.
  row: { paddingVertical: spacing.sm, marginRight: -spacing.md },
});
