import { expect, test } from '../support/fixtures';
import { visitEmptyStates, visitSettings, visitSignIn } from './tour/accountScenarios';
import { visitFailedRequests, visitOfflineStates, visitRefusedWork } from './tour/failureScenarios';
import { visitFlight, visitPlanner } from './tour/flightScenarios';
import { visitFleet, visitPaperwork } from './tour/recordScenarios';
import { visitTeam } from './tour/teamScenario';
import { TourDriver } from './tour/TourDriver';
import type { RouteName } from './tour/TourDriver';

const SCENARIOS = {
  signIn: visitSignIn,
  emptyStates: visitEmptyStates,
  settings: visitSettings,
  planner: visitPlanner,
  flight: visitFlight,
  fleet: visitFleet,
  paperwork: visitPaperwork,
  team: visitTeam,
  failedRequests: visitFailedRequests,
  offlineStates: visitOfflineStates,
  refusedWork: visitRefusedWork,
};

/** A new route does not compile until it is listed, and its scenario fails until it stops there. */
const SCENARIO_BY_ROUTE: Record<RouteName, keyof typeof SCENARIOS> = {
  SignIn: 'signIn',
  ProfileSetup: 'signIn',
  Home: 'flight',
  Logbook: 'flight',
  Planner: 'planner',
  FlightDetails: 'flight',
  ChecklistRun: 'flight',
  FlightLog: 'flight',
  Assistant: 'flight',
  Fleet: 'fleet',
  DroneWizard: 'fleet',
  DroneDetail: 'fleet',
  MaintenanceLogForm: 'fleet',
  MaintenanceActionForm: 'fleet',
  Credentials: 'paperwork',
  CredentialForm: 'paperwork',
  AttachmentViewer: 'paperwork',
  Permits: 'paperwork',
  PermitWizard: 'paperwork',
  PermitDetail: 'paperwork',
  Incidents: 'paperwork',
  IncidentDetail: 'paperwork',
  IncidentForm: 'paperwork',
  Reports: 'paperwork',
  Team: 'team',
  FlightApproval: 'team',
  TaskForm: 'team',
  More: 'settings',
  Plans: 'settings',
  SyncStatus: 'settings',
  Settings: 'settings',
  Profile: 'settings',
  DataCredits: 'settings',
};

const SMALL_PHONE = { width: 360, height: 640 };
const LARGE_PHONE = { width: 412, height: 915 };

/** Each slow check runs where it is most likely to fail; axe runs once per language. */
const VARIANTS = [
  { language: 'en', viewport: SMALL_PHONE, extraChecks: ['keyboard', 'largeText'] },
  { language: 'es', viewport: SMALL_PHONE, extraChecks: ['largeText'] },
  { language: 'en', viewport: LARGE_PHONE, extraChecks: ['axe'] },
  { language: 'es', viewport: LARGE_PHONE, extraChecks: ['axe'] },
] as const;

for (const { language, viewport, extraChecks } of VARIANTS) {
  test.describe(`${language} ${viewport.width}×${viewport.height}`, () => {
    test.use({ language, viewport });

    for (const [name, visitScreens] of Object.entries(SCENARIOS)) {
      test(`every stop of ${name} is legible, labelled and reachable`, async ({ app, stack }) => {
        test.slow();
        const tour = new TourDriver(app, stack.standIns.switches, extraChecks);
        await visitScreens(tour);

        const expectedRoutes = Object.entries(SCENARIO_BY_ROUTE)
          .filter(([, scenario]) => scenario === name)
          .map(([route]) => route);
        expect(tour.problems).toEqual([]);
        expect([...tour.visitedRoutes]).toEqual(expect.arrayContaining(expectedRoutes));
      });
    }
  });
}

test('the tour reports each kind of problem', async ({ app, stack }) => {
  await app.launch();
  await app.getText(app.t('auth.headline')).evaluate(heading =>
    heading.insertAdjacentHTML(
      'afterend',
      `<div dir="auto" style="color: #aaa">flights.fields.title</div>
       <div dir="auto" style="width: 20px; overflow: hidden">Truncated</div>
       <div dir="auto" style="width: 20px; overflow-wrap: anywhere">Split</div>
       <div dir="auto" style="width: 900px">Overflowing</div>
       <div role="button" style="width: 40px; height: 40px"></div>`,
    ),
  );
  const tour = new TourDriver(app, stack.standIns.switches, ['axe']);
  await tour.checkStop('SignIn', 'faulty');
  expect(tour.problems.map(problem => problem.split(': ')[1]).sort()).toEqual([
    '40×40 target',
    'aria-command-name',
    'color-contrast',
    'overflowing',
    'raw text',
    'split word',
    'truncated',
  ]);
});
