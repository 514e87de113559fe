// `medicine` is a summary from the medicine repository, which derives the taken and pending amounts.
import { roundAmount } from './doseUnits';
import { isCourseFinished, isExpired } from './medicine';
import { iteratePlannedDoses } from './schedule';
import { addDays, countDaysBetween, getDatePart } from './time';

const FORECAST_DAYS = 365;
const LOW_STOCK_DAYS = 7;
const EXPIRY_NOTICE_DAYS = 30;

/** Null when the medicine's stock is not tracked. */
export function getRemainingStock({ stockAmount, amountTakenSinceCount }) {
  return stockAmount === null
    ? null
    : Math.max(0, roundAmount(stockAmount - amountTakenSinceCount));
}

/**
 * Returns the date of the last planned dose that the stock covers, or today when it covers none.
 * Returns null when the stock covers every planned dose or lasts more than horizonDays.
 */
export function forecastRunOutDate(medicine, today, horizonDays = FORECAST_DAYS) {
  if (medicine.stockAmount === null) {
    return null;
  }
  const horizonDate = addDays(today, horizonDays);
  let balance = roundAmount(getRemainingStock(medicine) - medicine.amountPendingToday);
  let lastCoveredDate = today;

  for (const dose of iteratePlannedDoses(medicine, addDays(today, 1))) {
    balance = roundAmount(balance - dose.amount);
    if (balance < 0) {
      break;
    }
    lastCoveredDate = getDatePart(dose.scheduledLocalDateTime);
    if (lastCoveredDate > horizonDate) {
      return null;
    }
  }
  return balance < 0 ? lastCoveredDate : null;
}

function findStockAlert(medicine, today) {
  if (getRemainingStock(medicine) === 0 && !isCourseFinished(medicine, today)) {
    return { type: 'outOfStock' };
  }
  const runOutDate = forecastRunOutDate(medicine, today, LOW_STOCK_DAYS);
  return runOutDate && { type: 'lowStock', dayCount: countDaysBetween(today, runOutDate) };
}

function findExpiryAlert(medicine, today) {
  if (!medicine.expiryDate) {
    return null;
  }
  if (isExpired(medicine, today)) {
    return { type: 'expired' };
  }
  const dayCount = countDaysBetween(today, medicine.expiryDate);
  return dayCount <= EXPIRY_NOTICE_DAYS ? { type: 'expiring', dayCount } : null;
}

/** Returns at most one expiry alert and one stock alert, each `{ type, dayCount? }`. */
export function listSupplyAlerts(medicine, today) {
  if (medicine.archived) {
    return [];
  }
  return [findExpiryAlert(medicine, today), findStockAlert(medicine, today)].filter(Boolean);
}
