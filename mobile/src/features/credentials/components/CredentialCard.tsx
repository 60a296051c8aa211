import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Badge,
  Icon,
  ListCard,
  Row,
  Stack,
  Text,
  TONE_ICONS,
  Touchable,
} from '../../../components/ui';
import { spacing } from '../../../theme';
import { AttachmentRow } from '../../attachments';
import { EXPIRY_TONES } from '../hooks/useCredentialItems';
import type { CredentialItem } from '../hooks/useCredentialItems';

interface CredentialCardProps {
  item: CredentialItem;
  onPress(): void;
}

export function CredentialCard({ item, onPress }: CredentialCardProps): ReactNode {
  const { t } = useTranslation();
  // A missing date may only mean that the pilot left it out, so it is not shown as valid.
  const tone = item.expiresOn === null ? 'neutral' : EXPIRY_TONES[item.expiryState];
  return (
    <ListCard>
      <Touchable onPress={onPress} style={styles.summary}>
        <Row>
          <Stack fill gap="sm" align="flex-start">
            <Badge tone={tone} icon={TONE_ICONS[tone]} label={item.expiryLabel} />
            <Stack style={styles.labels}>
              <Text variant="subheading">{t(`credentials.names.${item.type}`)}</Text>
              <Text color="textSecondary">{`${item.number} · ${item.issuer}`}</Text>
            </Stack>
          </Stack>
          <Icon icon={ChevronRight} size={18} />
        </Row>
      </Touchable>
      {item.attachments.map(attachment => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: spacing.lg },
  labels: { alignSelf: 'stretch' },
});
