import { html } from '../../../domain/htmlTemplate';
import { MOOD_LABELS, MOODS } from '../../../domain/mood';
import { rankSymptoms } from '../../../domain/report';
import { formatCount, joinDetails } from '../../../domain/text';
import {
  prependToFirstBlock,
  renderNote,
  renderSubheading,
  renderTables,
  renderUserText,
} from './blocks';

const MAX_SYMPTOM_COUNT = 8;

function formatSeverity(severity) {
  return severity && `${severity}/10`;
}

function renderMoodSummary(entries) {
  const moodCounts = MOODS.map((mood) => {
    const entryCount = entries.filter((entry) => entry.mood === mood).length;
    return `${MOOD_LABELS[mood]} ${entryCount}`;
  });
  const entryCountText = formatCount(entries.length, 'entry', 'entries');
  return html`<p><b>Mood in ${entryCountText}:</b> ${joinDetails(moodCounts)}</p>`;
}

function renderSymptomTables(entries, formatDate) {
  const columns = [
    {
      label: 'Most frequent symptoms',
      widthPercent: 46,
      renderCell: ({ tag }) => html`<b>${tag}</b>`,
    },
    { label: 'Days', widthPercent: 14, isNumeric: true, renderCell: ({ dayCount }) => dayCount },
    {
      label: 'Highest severity',
      widthPercent: 20,
      isNumeric: true,
      renderCell: ({ maxSeverity }) => formatSeverity(maxSeverity),
    },
    {
      label: 'Last noted',
      widthPercent: 20,
      isNumeric: true,
      renderCell: ({ lastDate }) => formatDate(lastDate),
    },
  ];
  return renderTables(columns, rankSymptoms(entries).slice(0, MAX_SYMPTOM_COUNT));
}

function renderEntryTables(entries, formatDate) {
  const columns = [
    { label: 'Date', widthPercent: 14, renderCell: ({ date }) => formatDate(date) },
    { label: 'Mood', widthPercent: 8, renderCell: ({ mood }) => MOOD_LABELS[mood] },
    { label: 'Symptoms', widthPercent: 21, renderCell: ({ tags }) => tags.join(', ') },
    { label: 'Severity', widthPercent: 10, renderCell: ({ severity }) => formatSeverity(severity) },
    { label: 'Notes', widthPercent: 47, renderCell: ({ text }) => renderUserText(text) },
  ];
  const tables = renderTables(columns, entries);
  return tables.length > 0 ? prependToFirstBlock(renderSubheading('Diary entries'), tables) : [];
}

export function renderDiaryBlocks({ symptomEntries }, { formatShortDateWithYear }) {
  if (symptomEntries.length === 0) {
    return [renderNote('No diary entries in this period.')];
  }
  const detailedEntries = symptomEntries
    .filter(({ tags, severity, text }) => tags.length > 0 || severity || text)
    .reverse();
  return [
    [
      renderMoodSummary(symptomEntries),
      detailedEntries.length < symptomEntries.length &&
        renderNote('Entries that hold only a mood are counted here and not listed.'),
      renderSymptomTables(symptomEntries, formatShortDateWithYear),
    ],
    ...renderEntryTables(detailedEntries, formatShortDateWithYear),
  ];
}
