import { airspace } from './airspace';
import { assistant } from './assistant';
import { attachments } from './attachments';
import { auth } from './auth';
import { briefing } from './briefing';
import { checklists } from './checklists';
import { common } from './common';
import { credentials } from './credentials';
import { fleet } from './fleet';
import { flights } from './flights';
import { home } from './home';
import { incidents } from './incidents';
import { logbook } from './logbook';
import { permits } from './permits';
import { planner } from './planner';
import { plans } from './plans';
import { reminders } from './reminders';
import { reports } from './reports';
import { settings } from './settings';
import { sync } from './sync';
import { team } from './team';
import { validation } from './validation';
import { weather } from './weather';

export const es = {
  airspace,
  assistant,
  attachments,
  auth,
  briefing,
  checklists,
  common,
  credentials,
  fleet,
  flights,
  home,
  incidents,
  logbook,
  permits,
  planner,
  plans,
  reminders,
  reports,
  settings,
  sync,
  team,
  validation,
  weather,
  /** Keyed by the API's error codes. */
  errors: {
    ...common.errors,
    ...assistant.errors,
    ...plans.errors,
    ...sync.errors,
    ...team.errors,
  },
};
