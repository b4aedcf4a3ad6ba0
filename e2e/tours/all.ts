import { awkwardTour } from './awkward';
import { chartTour } from './chart';
import { listsTour } from './lists';
import { replayTour } from './replay';

/** Each starts the app, and calls `check` on every screen and state of its topic. */
export const TOURS = {
  awkward: awkwardTour,
  chart: chartTour,
  lists: listsTour,
  replay: replayTour,
};
