import { html } from '../../../domain/htmlTemplate';
import { describeRegimen } from '../../../domain/regimen';
import { getInactiveReason, listCurrentMedicines } from '../../../domain/report';
import { formatCount, formatDuration } from '../../../domain/text';
import {
  prependToFirstBlock,
  renderNote,
  renderSubheading,
  renderTables,
  renderUserText,
} from './blocks';

/** The name is bold, so that a digit at its end cannot be read as part of the strength. */
export function renderMedicineName({ name, strength }, detail) {
  const detailMarkup = detail && html` <span class="muted">(${detail})</span>`;
  return html`<b class="medicine-name">${name}</b> ${strength}${detailMarkup}`;
}

function renderNameAndForm(medicine) {
  return renderMedicineName(medicine, medicine.form !== 'other' && medicine.form);
}

function renderInactiveMedicines(medicines, today) {
  const items = medicines
    .filter((medicine) => !medicine.archived && getInactiveReason(medicine, today))
    .map(
      (medicine) =>
        html`<div>${renderMedicineName(medicine, getInactiveReason(medicine, today))}</div>`,
    );
  return items.length > 0 && [renderSubheading('Not being taken now'), items];
}

function renderRegimen(medicine, formatter, today) {
  const { minIntervalMinutes, maxDosesPer24Hours } = medicine;
  const lines = [
    ...describeRegimen(medicine, formatter, today),
    minIntervalMinutes && `At least ${formatDuration(minIntervalMinutes)} between doses`,
    maxDosesPer24Hours && `At most ${formatCount(maxDosesPer24Hours, 'dose')} in 24 hours`,
  ];
  return lines.filter(Boolean).map((line) => html`<div class="regimen">${line}</div>`);
}

export function renderMedicineBlocks({ medicines, today }, formatter) {
  const currentMedicines = listCurrentMedicines(medicines, today);
  const columns = [
    { label: 'Medicine', widthPercent: 33, renderCell: renderNameAndForm },
    {
      label: 'Dose and schedule',
      widthPercent: 45,
      renderCell: (medicine) => renderRegimen(medicine, formatter, today),
    },
    { label: 'Instructions', widthPercent: 22, renderCell: ({ usage }) => renderUserText(usage) },
  ];

  const note =
    currentMedicines.length === 0
      ? 'No current medicines recorded.'
      : `${formatCount(currentMedicines.length, 'medicine')} as of ${formatter.formatShortDateWithYear(today)}.`;

  return [
    ...prependToFirstBlock(renderNote(note), renderTables(columns, currentMedicines)),
    renderInactiveMedicines(medicines, today),
  ];
}
