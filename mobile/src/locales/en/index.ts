import account from './account.json';
import admin from './admin.json';
import auth from './auth.json';
import checkIns from './checkIns.json';
import coStudy from './coStudy.json';
import common from './common.json';
import exams from './exams.json';
import focusTreeHistory from './focusTreeHistory.json';
import home from './home.json';
import leaderboards from './leaderboards.json';
import moderation from './moderation.json';
import partners from './partners.json';
import posts from './posts.json';
import profile from './profile.json';
import reminders from './reminders.json';
import rooms from './rooms.json';
import schools from './schools.json';
import sessionHistory from './sessionHistory.json';
import settings from './settings.json';
import shareCard from './shareCard.json';
import statistics from './statistics.json';
import sync from './sync.json';
import timer from './timer.json';
import todos from './todos.json';

export const en = {
  account,
  admin,
  auth,
  checkIns,
  coStudy,
  common,
  exams,
  focusTreeHistory,
  home,
  leaderboards,
  moderation,
  partners,
  posts,
  profile,
  reminders,
  rooms,
  schools,
  sessionHistory,
  settings,
  shareCard,
  statistics,
  sync,
  timer,
  todos,
};
