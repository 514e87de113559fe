import { z } from 'zod/v3';

import { REPORT_SECTION_NAMES } from '../report';
import { countDaysBetween, getPeriod } from '../time';
import { dateSchema } from './fields';

// Two years. Beyond that a day is narrower than a printed chart can show.
const MAX_RANGE_DAY_COUNT = 731;

function findRangeIssue({ startDate, endDate }, today) {
  if (endDate > today) {
    return { path: ['endDate'], message: 'Choose today or an earlier day' };
  }
  if (startDate > endDate) {
    return { path: ['startDate'], message: 'Choose a day on or before the last day' };
  }
  if (countDaysBetween(startDate, endDate) > MAX_RANGE_DAY_COUNT) {
    return { path: ['startDate'], message: 'A report covers up to two years' };
  }
  return null;
}

/**
 * Validates the report form, in which a null dayCount selects the range from startDate to endDate.
 * Outputs `{ sectionNames, period }`. A medicine list has a null period.
 */
export function createReportOptionsSchema(today) {
  return z
    .object({
      isMedicineList: z.boolean(),
      dayCount: z.number().nullable(),
      startDate: dateSchema,
      endDate: dateSchema,
      sectionNames: z.array(z.enum(REPORT_SECTION_NAMES)),
    })
    .transform(({ isMedicineList, dayCount, startDate, endDate, sectionNames }, context) => {
      if (isMedicineList) {
        return { sectionNames: ['medicines'], period: null };
      }
      const period = dayCount === null ? { startDate, endDate } : getPeriod(today, dayCount);
      const rangeIssue = findRangeIssue(period, today);
      if (rangeIssue) {
        context.addIssue({ code: 'custom', ...rangeIssue });
      }
      if (sectionNames.length === 0) {
        const message = 'Choose at least one section';
        context.addIssue({ code: 'custom', path: ['sectionNames'], message });
      }
      return { sectionNames, period };
    });
}
