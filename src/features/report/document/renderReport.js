import { formatPeriod } from '../../../domain/calendar';
import { html, markAsTrusted } from '../../../domain/htmlTemplate';
import { REPORT_SECTION_NAMES, REPORT_SECTION_TITLES } from '../../../domain/report';
import { formatCount, joinDetails } from '../../../domain/text';
import { countDaysBetween } from '../../../domain/time';
import { renderLogoSvg } from '../../../styles/logo';
import { lightTheme } from '../../../styles/theme';
import { renderNote, renderSection, renderUserText } from './blocks';
import { renderDiaryBlocks } from './diarySection';
import { renderAdherenceBlocks, renderAsNeededBlocks } from './doseSections';
import { renderMedicineBlocks } from './medicinesSection';
import { renderStyleSheet } from './reportStyles';
import { renderSummary } from './summary';
import { renderVitalBlocks } from './vitalsSection';

// The web view that prints the document has network access.
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

const SOURCE_NOTE =
  'Entered at home by the patient or a carer, and not checked against a prescription or a clinical record.';

const BLOCK_RENDERERS = {
  medicines: renderMedicineBlocks,
  adherence: renderAdherenceBlocks,
  asNeeded: renderAsNeededBlocks,
  vitals: renderVitalBlocks,
  diary: renderDiaryBlocks,
};

function describePeriod(period, formatter) {
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;
  const dates = formatPeriod(period, formatter.formatShortDateWithYear);
  return `Covers ${dates} (${formatCount(dayCount, 'day')})`;
}

function renderHeader({ profile, period }, subject, formatter) {
  const details = joinDetails([
    profile.birthYear ? `Born ${profile.birthYear}` : 'Birth year not recorded',
    period && describePeriod(period, formatter),
  ]);
  const logo = markAsTrusted(renderLogoSvg(lightTheme.colors.brand));
  return html`<header>
      <div>
        <h1>${profile.name}</h1>
        <p>${details}</p>
      </div>
      <div class="origin">
        <div class="brand">${logo} Yarrow</div>
        <p>${subject}</p>
      </div>
    </header>
    ${renderNote(SOURCE_NOTE)}
    <div class="allergies">
      <b>Allergies:</b> ${renderUserText(profile.allergies ?? 'None recorded')}
    </div>`;
}

/** Returns the HTML document for `report`, a result of loadReport. */
export function renderReport(report, formatter, pageLayout) {
  const { profile, period, sectionNames, today } = report;
  const kind = period ? 'Health report' : 'Medicine list';
  const subject = `${kind}, ${formatter.formatShortDateWithYear(today)}`;
  const title = joinDetails([profile.name, subject]);
  const sections = REPORT_SECTION_NAMES.filter((name) => sectionNames.includes(name)).map((name) =>
    renderSection(REPORT_SECTION_TITLES[name], BLOCK_RENDERERS[name](report, formatter)),
  );

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${renderStyleSheet(pageLayout, title)}
      </head>
      <body>
        ${renderHeader(report, subject, formatter)} ${renderSummary(report, formatter)} ${sections}
      </body>
    </html>`.toString();
}
