import { about } from './about';
import { backup } from './backup';
import { common } from './common';
import { keyTest } from './keyTest';
import { lines } from './lines';
import { rebalance } from './rebalance';
import { recorder } from './recorder';
import { reports } from './reports';
import { revisions } from './revisions';
import { sample } from './sample';
import { settings } from './settings';
import { simulation } from './simulation';
import { statistics } from './statistics';
import { steps } from './steps';
import { studies } from './studies';
import { studyDetail } from './studyDetail';
import { times } from './times';
import { video } from './video';

export const en = {
  common,
  settings,
  studies,
  recorder,
  keyTest,
  studyDetail,
  times,
  steps,
  statistics,
  revisions,
  video,
  lines,
  simulation,
  rebalance,
  reports,
  backup,
  sample,
  about,
};
