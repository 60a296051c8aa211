import type { ZoneContact } from '@vencejo/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { Icon, Row, Stack, Text, Touchable } from '../../../components/ui';
import { useOpenUrl } from '../../../hooks';
import { getContactUrl } from '../contactUrl';

const CONTACT_ICONS = { email: Mail, phone: Phone, link: ExternalLink };

export function ZoneContacts({ contacts = [] }: { contacts?: ZoneContact[] }): ReactNode {
  const openUrl = useOpenUrl();
  if (contacts.length === 0) return null;
  return (
    <Stack>
      {contacts.map(contact => (
        <Touchable key={contact.value} role="link" onPress={() => openUrl(getContactUrl(contact))}>
          <Row>
            <Icon icon={CONTACT_ICONS[contact.kind]} size={16} color="accent" />
            <Text variant="bodyStrong" color="accent" numberOfLines={2}>
              {contact.value}
            </Text>
          </Row>
        </Touchable>
      ))}
    </Stack>
  );
}
