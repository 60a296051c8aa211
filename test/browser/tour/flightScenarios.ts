import { expect } from '@playwright/test';
import { SAMPLE_SITES } from '../../../dev/providers/enaire/sampleSites';
import { confirmTakeOff, tickAllItems } from '../../support/flights';
import { PlannerDriver } from '../../support/PlannerDriver';
import type { TourDriver } from './TourDriver';

async function visitPickers(tour: TourDriver) {
  const { t } = tour.app;
  await tour.checkSheet('FlightDetails', 'time', `${t('flights.fields.time')}:`);
  await tour.pressButton(`${t('flights.fields.date')}:`);
  await tour.checkStop(
    'FlightDetails',
    'days',
    tour.app.getButton(t('common.calendar.month.next')),
  );
  await tour.pressButton(/\d{4}$/);
  await tour.checkStop(
    'FlightDetails',
    'months',
    tour.app.getButton(t('common.calendar.year.next')),
  );
  await tour.closeSheet();
}

export async function visitPlanner(tour: TourDriver) {
  const { app } = tour;
  const { t, page } = app;
  const planner = new PlannerDriver(app);
  await tour.signInWithHistory('free');
  await app.setDeviceState({ isLocationDenied: true });
  await planner.open();
  await tour.checkStop('Planner', 'locationDenied', t('planner.location.missing'));
  await app.getField(t('planner.search.field')).fill('Toledo');
  await tour.checkStop('Planner', 'search', page.getByRole('button', { name: 'Toledo' }));
  await tour.closeSheet();
  await tour.checkStop('Planner', 'empty', t('planner.unchecked.title'));
  await tour.goBack();

  await app.setDeviceState({ isLocationDenied: false });
  await planner.openAt(SAMPLE_SITES.aerodromeRing.position);
  await tour.checkStop('Planner', 'conflict');
  await tour.checkSheet('Planner', 'layers', t('planner.layers.title'));
  await tour.checkSheet('Planner', 'radius', `${t('planner.radius.title')}:`);
  await tour.checkSheet('Planner', 'height', `${t('planner.height.label')}:`);
  await tour.checkSheet('Planner', 'time', `${t('planner.time.title')}:`);
  await tour.checkSheet('Planner', 'planAgain', t('planner.planAgain.action'));
  await planner.selectTool('zones');
  await planner.tapMap([-100, -80]);
  await tour.checkStop('Planner', 'zoneAtPoint', page.getByRole('dialog').getByTestId('zone-row'));
  await tour.closeSheet();
  await planner.selectTool('polygon');
  await tour.checkStop('Planner', 'polygon', t('planner.hints.startPolygon'));
  await tour.pressButton(t('planner.undo'));
  await planner.waitForCheck();
  await planner.banner.getByRole('button').first().click();
  await tour.checkStop('Planner', 'zones', t('airspace.applies.yes'));

  await app.getButton(t('common.save')).click();
  await tour.checkStop('FlightDetails', 'draft', page.getByTestId('weather-chart'));
  await visitPickers(tour);
}

async function visitBriefing(tour: TourDriver) {
  const { t, page } = tour.app;
  await tour.checkStop('FlightDetails', 'storm', page.getByTestId('weather-warning-wind'));
  await tour.checkSheet('FlightDetails', 'airspace', t('flights.showZones'));
  await tour.checkSheet('FlightDetails', 'paperwork', t('briefing.topics.paperwork'));
  await tour.checkSheet('FlightDetails', 'category', `${t('flights.fields.category')}:`);
  await tour.pressButton(t('flights.actions.menu'));
  await tour.checkStop('FlightDetails', 'menu', t('flights.actions.assistant'));
  await tour.pressButton(t('flights.actions.assistant'));
  await tour.pressButton(t('assistant.suggestions.risk'));
  await tour.checkStop('Assistant', 'answer', page.getByTestId('flight-check'));
  await tour.checkSheet('Assistant', 'context', t('assistant.context.title'));
  await tour.goBack();
}

async function visitTakeOffAndLanding(tour: TourDriver) {
  const { app } = tour;
  const { t } = app;
  await tour.pressButton(t('checklists.phases.preflight'));
  await tour.checkStop('ChecklistRun', 'preflight', t('checklists.hint'));
  await tour.checkSheet('ChecklistRun', 'note', t('checklists.noteFor', { item: '' }));
  await tickAllItems(app);
  await tour.pressButton(t('checklists.complete'));
  await tour.pressButton(t('flights.actions.start'));
  await tour.checkStop('FlightDetails', 'takeOff', t('flights.takeOff.hint'));
  await confirmTakeOff(app);
  await tour.checkStop('FlightLog', 'flying');
  await tour.pressButton(t('flights.log.land'));
  await tour.checkStop('FlightLog', 'landed', t('checklists.phases.postflight'));
}

async function visitLogbook(tour: TourDriver) {
  const { app } = tour;
  const { t, page } = app;
  const completedStatus = t('common.flightStatus.completed');
  await app.getTab('Logbook').click();
  await tour.checkStop('Logbook', 'full', t('common.flightStatus.planned'));
  await tour.checkSheet('Logbook', 'dates', t('logbook.filters.dates'));
  await tour.pressButton(t('logbook.filters.status'));
  await tour.checkStop('Logbook', 'status', page.getByRole('radio'));
  await page.getByRole('radio', { name: completedStatus }).click();
  await expect(app.getText(t('common.flightStatus.planned'))).toHaveCount(0);
  await app.getText('Obra en Illescas').first().click();
  await tour.checkStop('FlightDetails', 'completed', completedStatus);
  await tour.goBack();
}

export async function visitFlight(tour: TourDriver) {
  const { app } = tour;
  tour.switches.isStorm = true;
  await tour.signInWithHistory('pro');
  await tour.checkStop('Home', 'full', app.t('airspace.verdicts.no_published_restriction'));
  await visitLogbook(tour);
  await app.getTab('Home').click();
  await app.getText('Viñedo en Belmonte').click();
  await visitBriefing(tour);
  await visitTakeOffAndLanding(tour);
}
