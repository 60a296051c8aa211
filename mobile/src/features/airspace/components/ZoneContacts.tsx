import type { ZoneContact } from '@vencejo/core';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Stack, Text, Touchable } from '../../../components/ui';
import { useOpenUrl } from '../../../hooks';
import { spacing } from '../../../theme';
import { describeContact, getContactUrl } from '../contacts';

const CONTACT_ICONS = { email: Mail, phone: Phone, link: ExternalLink };

function ContactLink({ contact }: { contact: ZoneContact }): ReactNode {
  const openUrl = useOpenUrl();
  const { title, host } = describeContact(contact);
  return (
    <Touchable role="link" onPress={() => openUrl(getContactUrl(contact))} style={styles.link}>
      <Row>
        <Icon icon={CONTACT_ICONS[contact.kind]} size={16} color="accent" />
        <Stack fill>
          <Text variant="bodyStrong" color="accent">
            {title}
          </Text>
          {host ? (
            <Text variant="caption" color="textSecondary">
              {host}
            </Text>
          ) : null}
        </Stack>
      </Row>
    </Touchable>
  );
}

export function ZoneContacts({ contacts = [] }: { contacts?: ZoneContact[] }): ReactNode {
  if (contacts.length === 0) return null;
  return (
    <Stack>
      {contacts.map(contact => (
        <ContactLink key={contact.value} contact={contact} />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ link: { paddingVertical: spacing.xs } });
