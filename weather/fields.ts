import * as v from 'valibot';

import { PHENOMENA } from './phenomena';
import { isCalendarDate } from './time';

// The kinds of field that the data model is made of.

export const maybeNumber = v.optional(v.number());
export const maybePhenomenon = v.optional(v.picklist(PHENOMENA));
export const calendarDate = v.pipe(v.string(), v.check(isCalendarDate));
export const instant = v.pipe(
  v.string(),
  v.check((text) => !Number.isNaN(Date.parse(text))),
);
