import { calculateAdherence } from '../../../domain/adherence';
import { sumBy } from '../../../domain/collections';
import { html } from '../../../domain/htmlTemplate';
import { rankSymptoms } from '../../../domain/report';
import { describeTakenDoses, formatAdherence } from '../../../domain/statistics';
import { formatCount } from '../../../domain/text';
import { getDatePart } from '../../../domain/time';
import { formatVitalReading, formatVitalValues, VITAL_METRICS } from '../../../domain/vitals';

function listAdherenceTiles({ adherence: { counts } }) {
  const tile = {
    label: 'Adherence',
    value: formatAdherence(calculateAdherence(counts)),
    detail: describeTakenDoses(counts),
  };
  return counts.scheduledCount > 0 ? [tile] : [];
}

function listAsNeededTiles({ extraDoseTotals }) {
  const doseCount = sumBy(extraDoseTotals, (total) => total.doseCount);
  const medicineCount = new Set(extraDoseTotals.map((total) => total.medicineId)).size;
  const tile = {
    label: 'As-needed and extra',
    value: formatCount(doseCount, 'dose'),
    detail: `of ${formatCount(medicineCount, 'medicine')}`,
  };
  return doseCount > 0 ? [tile] : [];
}

function listVitalTiles({ vitals }, formatter) {
  return vitals.map(({ metric, summary: { latest, average, readingCount }, unit }) => {
    const latestDate = formatter.formatShortDate(getDatePart(latest.measuredLocalDateTime));
    const averageText = `average ${formatVitalValues(average, unit, formatter)}`;
    return {
      label: `${VITAL_METRICS[metric].label}, ${latestDate}`,
      value: formatVitalReading(latest, unit, formatter),
      detail: readingCount === 1 ? 'the only reading' : averageText,
    };
  });
}

function listDiaryTiles({ symptomEntries }) {
  const symptoms = rankSymptoms(symptomEntries);
  return symptoms.slice(0, 1).map(({ tag, dayCount }) => {
    const tieCount = symptoms.filter((symptom) => symptom.dayCount === dayCount).length - 1;
    const tieText = tieCount > 0 ? `, tied with ${formatCount(tieCount, 'other')}` : '';
    return {
      label: 'Most frequent symptom',
      value: tag,
      detail: `${formatCount(dayCount, 'day')}${tieText}`,
    };
  });
}

const TILE_SOURCES = {
  adherence: listAdherenceTiles,
  asNeeded: listAsNeededTiles,
  vitals: listVitalTiles,
  diary: listDiaryTiles,
};

/** The headline figure of each included section that has records. */
export function renderSummary(report, formatter) {
  const tiles = Object.entries(TILE_SOURCES)
    .filter(([sectionName]) => report.sectionNames.includes(sectionName))
    .flatMap(([, listTiles]) => listTiles(report, formatter))
    .map(
      ({ label, value, detail }) =>
        html`<div class="tile">${label} <b>${value}</b> ${detail}</div>`,
    );
  return tiles.length > 0 && html`<div class="block summary">${tiles}</div>`;
}
