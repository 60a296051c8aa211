import { useDeferredValue, useMemo, useState } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FontScaleLimit } from '../../../components/ui';
import { HitList, ZoneSheet } from '../../airspace';
import { MapTopBar } from '../components/MapTopBar';
import { MapWorkspace } from '../components/MapWorkspace';
import { PlanFooter } from '../components/PlanFooter';
import { PlannerSheet } from '../components/PlannerSheet';
import type { OpenSheet } from '../components/PlannerSheet';
import { PlanVerdict } from '../components/PlanVerdict';
import { VerdictSheet } from '../components/VerdictSheet';
import type { Planner } from '../hooks/usePlanner';
import { styles } from './PlannerScreen.styles';

/** Used until the sheet has measured its summary. */
const ESTIMATED_SHEET_HEIGHT = 112;

interface PlannerScreenViewProps {
  planner: Planner;
  sheet: OpenSheet | null;
  onSheetChange(sheet: OpenSheet | null): void;
  onBack(): void;
  onImport(): unknown;
  onOpenNotamPortal(): unknown;
}

export function PlannerScreenView({
  planner,
  sheet,
  onSheetChange,
  ...topBarActions
}: PlannerScreenViewProps): ReactNode {
  const { editor, map, site, location, settings, airspace, earlierFlights, isSaving } = planner;
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  // The list is costly to render, so during a drag it yields to the banner and the size.
  const listedResult = useDeferredValue(airspace);
  const hitList = useMemo(() => listedResult && <HitList result={listedResult} />, [listedResult]);

  const topBar = (
    <MapTopBar
      {...topBarActions}
      placeName={site.placeName}
      // Drawing a polygon needs the room.
      showsShortcuts={editor.tool !== 'polygon'}
      onSearch={() => onSheetChange({ name: 'search' })}
      onOpenLayers={() => onSheetChange({ name: 'layers' })}
      onPlanAgain={
        earlierFlights.length > 0 ? () => onSheetChange({ name: 'earlierFlights' }) : undefined
      }
    />
  );

  return (
    <View testID="planner" style={styles.screen}>
      <FontScaleLimit>
        <View style={styles.workspace}>
          <MapWorkspace
            editor={editor}
            map={map}
            site={site}
            location={location}
            topBar={topBar}
            sheetHeight={sheetHeight}
            onEditRadius={() => onSheetChange({ name: 'radius' })}
          />
          <VerdictSheet
            collapsedHeight={sheetHeight}
            onCollapsedHeightChange={setSheetHeight}
            renderSummary={expandSheet => (
              <PlanVerdict
                result={airspace}
                onPress={expandSheet}
                onAdoptHeight={maxHeightM => settings.updateSettings({ maxHeightM })}
              />
            )}
            details={<FontScaleLimit maxScale={Infinity}>{hitList}</FontScaleLimit>}
          />
        </View>
        <PlanFooter
          settings={settings}
          canSave={airspace !== null}
          isSaving={isSaving}
          onEditHeight={() => onSheetChange({ name: 'height' })}
          onEditTime={() => onSheetChange({ name: 'time' })}
          onSave={planner.savePlan}
        />
      </FontScaleLimit>
      {/* Takes all touches, so that the plan cannot change while it is being saved. */}
      {isSaving && <View collapsable={false} style={StyleSheet.absoluteFill} />}
      {sheet && (
        <PlannerSheet planner={planner} sheet={sheet} onClose={() => onSheetChange(null)} />
      )}
      {map.inspectedPoint && <ZoneSheet point={map.inspectedPoint} onClose={map.closeInspection} />}
    </View>
  );
}
