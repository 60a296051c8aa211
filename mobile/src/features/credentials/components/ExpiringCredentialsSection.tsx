import IdCard from 'lucide-react-native/icons/id-card';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, Section } from '../../../components/ui';
import { useRootNavigation } from '../../../hooks';
import { EXPIRY_TONES, useCredentialItems } from '../hooks/useCredentialItems';

/** The credentials that have expired or expire soon. Renders nothing when there are none. */
export function ExpiringCredentialsSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const items = useCredentialItems().filter(item => item.expiryState !== 'valid');
  if (items.length === 0) return null;
  return (
    <Section title={t('credentials.expiringTitle')} count={items.length}>
      <ListCard>
        {items.map(item => (
          <ListRow
            key={item.id}
            icon={IdCard}
            tone={EXPIRY_TONES[item.expiryState]}
            title={t(`credentials.names.${item.type}`)}
            subtitle={`${item.expiryLabel}\n${item.number}`}
            onPress={() => navigation.navigate('CredentialForm', { credentialId: item.id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
