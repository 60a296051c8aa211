import type { Flight, ImportedArea } from '@vencejo/core';
import type { ReactNode } from 'react';
import type { Planner } from '../hooks/usePlanner';
import { EarlierFlightsSheet, ImportedAreasSheet } from './areaListSheets';
import { LayersSheet } from './LayersSheet';
import { PlanVerdict } from './PlanVerdict';
import { SearchSheet } from './SearchSheet';
import { HeightSheet, RadiusSheet, TimeSheet } from './settingSheets';

export type OpenSheet =
  | { name: 'search' | 'layers' | 'radius' | 'height' | 'time' | 'earlierFlights' }
  | { name: 'importedAreas'; areas: ImportedArea[] };

interface PlannerSheetProps {
  planner: Planner;
  sheet: OpenSheet;
  onClose(): void;
}

/** The modal sheet that is open over the planner. */
export function PlannerSheet({ planner, sheet, onClose }: PlannerSheetProps): ReactNode {
  const { editor, map, site, location, settings, airspace, earlierFlights } = planner;
  const verdict = <PlanVerdict result={airspace} />;

  function selectImportedArea({ area, name }: ImportedArea): void {
    onClose();
    site.loadArea(area, name);
  }

  function selectEarlierFlight(flight: Flight): void {
    onClose();
    planner.planAgain(flight);
  }

  switch (sheet.name) {
    case 'search':
      return <SearchSheet location={location} onSelect={site.goToPlace} onClose={onClose} />;
    case 'layers':
      return <LayersSheet map={map} onClose={onClose} />;
    case 'radius':
      return <RadiusSheet editor={editor} verdict={verdict} onClose={onClose} />;
    case 'height':
      return <HeightSheet settings={settings} verdict={verdict} onClose={onClose} />;
    case 'time':
      return <TimeSheet settings={settings} verdict={verdict} onClose={onClose} />;
    case 'importedAreas':
      return (
        <ImportedAreasSheet items={sheet.areas} onSelect={selectImportedArea} onClose={onClose} />
      );
    case 'earlierFlights':
      return (
        <EarlierFlightsSheet
          items={earlierFlights}
          onSelect={selectEarlierFlight}
          onClose={onClose}
        />
      );
  }
}
