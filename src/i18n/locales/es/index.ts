import addressBook from './addressBook.json';
import billing from './billing.json';
import core from './core.json';
import csv from './csv.json';
import dashboard from './dashboard.json';
import dialer from './dialer.json';
import dnc from './dnc.json';
import lists from './lists.json';
import maps from './maps.json';
import media from './media.json';
import messages from './messages.json';
import money from './money.json';
import reports from './reports.json';
import salesforce from './salesforce.json';
import tasks from './tasks.json';
import team from './team.json';
import { mergeTranslations } from '../../mergeTranslations';

export default mergeTranslations(
  addressBook,
  billing,
  core,
  csv,
  dashboard,
  dialer,
  dnc,
  lists,
  maps,
  media,
  messages,
  money,
  reports,
  salesforce,
  tasks,
  team,
);
