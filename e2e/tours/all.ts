import { awkwardTour } from './awkward';
import { chartTour } from './chart';
import { listsTour } from './lists';
import { replayTour } from './replay';
import { reviewTour } from './review';
import { ticketTour } from './ticket';
import { transferTour } from './transfer';

/** Each starts the app, and calls `check` on every screen and state of its topic. */
export const TOURS = {
  awkward: awkwardTour,
  chart: chartTour,
  lists: listsTour,
  replay: replayTour,
  review: reviewTour,
  ticket: ticketTour,
  transfer: transferTour,
};
