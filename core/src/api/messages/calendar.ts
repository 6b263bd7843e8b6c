import * as v from 'valibot';
import {endpoint} from '../../endpoint';

const feedLink = v.object({url: v.string()});

export const getFeedLink = endpoint({
  method: 'GET',
  path: '/me/calendar',
  summary: "The private link to the viewer's sessions as an .ics feed",
  reply: feedLink,
});

export const resetFeedLink = endpoint({
  method: 'POST',
  path: '/me/calendar/reset',
  summary: 'Make a new link to the feed; the old one stops working',
  reply: feedLink,
});
