import type { Flight, ImportedArea } from '@vencejo/core';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingRecordScreen } from '../../../components/common';
import { useOpenUrl, useRootNavigation } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { useRecord } from '../../../store';
import { useCreateDraftFlight } from '../../../store/useCreateDraftFlight';
import type { OpenSheet } from '../components/PlannerSheet';
import { useAreaFilePicker } from '../hooks/useAreaFilePicker';
import { usePlanner } from '../hooks/usePlanner';
import type { PlannerOptions } from '../hooks/usePlanner';
import { useUpdateFlightPlan } from '../hooks/useUpdateFlightPlan';
import { PlannerScreenView } from './PlannerScreen.view';

/** ENAIRE's ICARO XXI. */
const NOTAM_PORTAL_URL = 'https://notampib.enaire.es/icaro';

/** An outline that is used as it stands in the file needs no confirmation. */
function isUnalteredOutline({ area, error, hasFilledHoles }: ImportedArea): boolean {
  return area.type === 'Polygon' && error === null && !hasFilledHoles;
}

function PlanEditor(options: PlannerOptions): ReactNode {
  const navigation = useRootNavigation();
  const openUrl = useOpenUrl();
  const pickAreaFile = useAreaFilePicker();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const planner = usePlanner(options, () => setSheet(current => current ?? { name: 'search' }));

  async function importArea(): Promise<void> {
    const areas = await pickAreaFile();
    const [firstArea] = areas;
    if (!firstArea) return;
    if (areas.length === 1 && isUnalteredOutline(firstArea))
      planner.site.loadArea(firstArea.area, firstArea.name);
    else setSheet({ name: 'importedAreas', areas });
  }

  return (
    <PlannerScreenView
      planner={planner}
      sheet={sheet}
      onSheetChange={setSheet}
      onBack={navigation.goBack}
      onImport={importArea}
      onOpenNotamPortal={() => openUrl(NOTAM_PORTAL_URL)}
    />
  );
}

function NewFlightPlanner({ template }: { template?: Flight }): ReactNode {
  const navigation = useRootNavigation();
  const createDraftFlight = useCreateDraftFlight();
  return (
    <PlanEditor
      initialTemplate={template}
      storePlan={createDraftFlight}
      onSaved={flightId => navigation.replace('FlightDetails', { flightId })}
    />
  );
}

function ExistingFlightPlanner({ flight }: { flight: Flight }): ReactNode {
  const navigation = useRootNavigation();
  const updateFlightPlan = useUpdateFlightPlan(flight);
  return <PlanEditor flight={flight} storePlan={updateFlightPlan} onSaved={navigation.goBack} />;
}

export function PlannerScreen({ route }: ScreenProps<'Planner'>): ReactNode {
  const { t } = useTranslation();
  const { flightId, templateFlightId } = route.params ?? {};
  const flight = useRecord('flight', flightId);
  const template = useRecord('flight', templateFlightId);
  if (!flightId) return <NewFlightPlanner template={template} />;
  if (!flight) return <MissingRecordScreen title={t('planner.title')} />;
  return <ExistingFlightPlanner flight={flight} />;
}
