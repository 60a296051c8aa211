import { MS_PER_MINUTE } from '@vencejo/core';
import Layers from 'lucide-react-native/icons/layers';
import MapIcon from 'lucide-react-native/icons/map';
import { useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScrollView } from 'react-native';
import { GuidanceNotice, Header, Screen } from '../../../components/common';
import { Banner, DoubleTapGuard, ListCard, ListRow, Section } from '../../../components/ui';
import { useNow } from '../../../hooks';
import { describeArea, useFormatter } from '../../../i18n';
import { AirspaceChangeNotice, VerdictBanner } from '../../airspace';
import { AirspaceSheet, BriefingSummary, buildBriefingRows, FindingsSheet } from '../../briefing';
import type { BriefingTopic } from '../../briefing';
import { ChecklistCard } from '../../checklists';
import type { Checklist } from '../../checklists';
import { LimitNotice } from '../../plans';
import { FlightHeading } from '../components/FlightHeading';
import { FlightMenu } from '../components/FlightMenu';
import { PlanFooter } from '../components/PlanFooter';
import { PlanForm } from '../components/PlanForm';
import { PlanWeather } from '../components/PlanWeather';
import type { FlightPlan } from '../hooks/useFlightPlan';
import { styles } from './FlightDetailsScreen.styles';

interface FlightPlanViewProps {
  plan: FlightPlan;
  planningChecklist: Checklist;
  isPreflightComplete: boolean;
  onEditArea(): void;
  onOpenPreflight(): void;
  onStart(): void;
}

export function FlightPlanView({
  plan,
  planningChecklist,
  onEditArea,
  onStart,
  ...footerProps
}: FlightPlanViewProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [openTopic, setOpenTopic] = useState<Exclude<BriefingTopic, 'weather'> | null>(null);
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const formRef = useRef<View>(null);
  const weatherRef = useRef<View>(null);
  const { editor, briefing } = plan;
  const flight = editor.editedFlight;
  const hasTimePassed =
    useNow() > Date.parse(flight.plannedStart) + flight.durationMin * MS_PER_MINUTE;
  const closeTopic = (): void => setOpenTopic(null);

  function scrollToSection(section: View | null): void {
    if (contentRef.current)
      section?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }

  async function submitOrShowErrors(): Promise<void> {
    if (!(await plan.submitFlight())) scrollToSection(formRef.current);
  }

  function startOrShowErrors(): void {
    if (editor.hasErrors) scrollToSection(formRef.current);
    else onStart();
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<Header title={t('flights.title')} actions={<FlightMenu flight={flight} />} />}
      footer={
        <>
          <PlanFooter
            plan={plan}
            onSubmit={submitOrShowErrors}
            onStart={startOrShowErrors}
            {...footerProps}
          />
          <DoubleTapGuard key={flight.status} />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.sections}>
        <View style={styles.summary}>
          <FlightHeading flight={flight} />
          {flight.status === 'draft' && <LimitNotice limit="flights" />}
          {hasTimePassed && <Banner tone="warning" message={t('flights.startPassed')} />}
          <AirspaceChangeNotice changes={briefing.airspace.changes} />
          <BriefingSummary
            rows={buildBriefingRows(briefing, formatter)}
            onSelect={topic =>
              topic === 'weather' ? scrollToSection(weatherRef.current) : setOpenTopic(topic)
            }
          />
          <GuidanceNotice compact />
        </View>
        <View ref={formRef} collapsable={false}>
          <Section title={t('flights.plan')}>
            <PlanForm plan={plan} />
          </Section>
        </View>
        <Section title={t('briefing.topics.airspace')}>
          <VerdictBanner
            result={briefing.airspace}
            onAdoptHeight={maxHeightM => editor.setFields({ maxHeightM })}
          />
          <ListCard>
            <ListRow
              icon={Layers}
              title={t('flights.showZones')}
              onPress={() => setOpenTopic('airspace')}
            />
            <ListRow
              icon={MapIcon}
              title={t('flights.editArea')}
              subtitle={describeArea(flight.geometry, formatter)}
              onPress={onEditArea}
            />
          </ListCard>
          <GuidanceNotice compact />
        </Section>
        <View ref={weatherRef} collapsable={false}>
          <Section title={t('weather.title')}>
            <PlanWeather plan={plan} />
          </Section>
        </View>
        <Section title={t('checklists.phases.planning')}>
          <ChecklistCard
            items={planningChecklist.items}
            onUpdateItem={planningChecklist.completedAt ? undefined : planningChecklist.updateItem}
          />
        </Section>
      </View>
      {openTopic === 'airspace' && (
        <AirspaceSheet result={briefing.airspace} onClose={closeTopic} />
      )}
      {openTopic && openTopic !== 'airspace' && (
        <FindingsSheet
          topic={openTopic}
          findings={briefing.findings[openTopic]}
          flight={flight}
          onEditPlan={() => scrollToSection(formRef.current)}
          onClose={closeTopic}
        />
      )}
    </Screen>
  );
}
