import auth from './auth.json';
import capture from './capture.json';
import card from './card.json';
import common from './common.json';
import home from './home.json';
import settings from './settings.json';

export const en = {
  auth,
  capture,
  card,
  common,
  home,
  settings,
};
