import appointments from './appointments.json';
import auth from './auth.json';
import capture from './capture.json';
import card from './card.json';
import common from './common.json';
import credit from './credit.json';
import estimates from './estimates.json';
import home from './home.json';
import locations from './locations.json';
import reminders from './reminders.json';
import returns from './returns.json';
import settings from './settings.json';
import summary from './summary.json';

export const en = {
  appointments,
  auth,
  capture,
  card,
  common,
  credit,
  estimates,
  home,
  locations,
  reminders,
  returns,
  settings,
  summary,
};
