import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { GuidanceNotice, Header, Screen } from '../../../components/common';
import { ListCard, ListRow, Section } from '../../../components/ui';
import { DATA_CREDITS } from '../dataCredits';

export function DataCreditsView({
  onOpenUrl,
}: {
  onOpenUrl(url: string): Promise<void>;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.credits.title')} />}>
      {DATA_CREDITS.map(({ group, sources }) => (
        <Section key={group} title={t(`settings.credits.groups.${group}`)}>
          <ListCard>
            {sources.map(({ id, name, url }) => (
              <ListRow
                key={id}
                title={name}
                subtitle={t(`settings.credits.sources.${id}`)}
                onPress={() => onOpenUrl(url)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <GuidanceNotice />
    </Screen>
  );
}
