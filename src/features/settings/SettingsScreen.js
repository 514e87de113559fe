import { ReportLinkRow } from '../../components/ReportLinkRow';
import { Column, LabeledGroup, ListRow, RowGroup, ScrollContent } from '../../components/ui';
import { useToday } from '../../contexts/ClockContext';
import { countDaysBetween, toLocalDate } from '../../domain/time';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useSettings } from '../../store/settings.api';
import { TabScreen } from '../profiles/TabScreen';
import { ReminderSettingsRow } from '../reminders/ReminderSettingsRow';
import { EraseRow } from './components/EraseRow';
import { SettingChoice } from './components/SettingChoice';
import { styles } from './SettingsScreen.style';

const UNIT_SETTINGS = [
  {
    name: 'weightUnit',
    icon: 'weight',
    title: 'Weight',
    options: [
      { value: 'kg', label: 'kg' },
      { value: 'lb', label: 'lb' },
    ],
  },
  {
    name: 'glucoseUnit',
    icon: 'tint',
    title: 'Glucose',
    options: [
      { value: 'mmolL', label: 'mmol/L' },
      { value: 'mgdL', label: 'mg/dL' },
    ],
  },
  {
    name: 'temperatureUnit',
    icon: 'thermometer-half',
    title: 'Temperature',
    options: [
      { value: 'celsius', label: '°C' },
      { value: 'fahrenheit', label: '°F' },
    ],
  },
];

const THEME_OPTIONS = [
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
  { value: 'system', label: 'System' },
];

function describeLastExport(lastExportAt, today) {
  if (!lastExportAt) {
    return 'Never exported';
  }
  const dayCount = Math.max(0, countDaysBetween(toLocalDate(lastExportAt), today));
  return `Last export ${['today', 'yesterday'][dayCount] ?? `${dayCount} days ago`}`;
}

export function SettingsScreen({ navigation }) {
  const { lastExportAt } = useSettings();
  const today = useToday();
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <TabScreen title="Settings" subtitle="For everyone on this phone">
      <ScrollContent>
        <LabeledGroup label="Reminders">
          <RowGroup>
            <ReminderSettingsRow />
          </RowGroup>
        </LabeledGroup>
        <LabeledGroup label="Your records">
          <RowGroup>
            <ListRow
              icon="file-export"
              title="Export"
              subtitle={describeLastExport(lastExportAt, today)}
              onPress={() => navigation.navigate('Export')}
            />
            <ListRow
              icon="file-import"
              title="Import"
              subtitle="From the clipboard or a file"
              onPress={() => navigation.navigate('Import')}
            />
            <ReportLinkRow />
          </RowGroup>
        </LabeledGroup>
        <LabeledGroup label="Units">
          <RowGroup>
            {UNIT_SETTINGS.map(({ name, icon, title, options }) => (
              <ListRow
                key={name}
                icon={icon}
                title={title}
                accessory={
                  <Column style={isNarrowLayout ? styles.stackedUnitChoice : styles.unitChoice}>
                    <SettingChoice name={name} label={`${title} unit`} options={options} />
                  </Column>
                }
              />
            ))}
          </RowGroup>
        </LabeledGroup>
        <LabeledGroup label="Appearance">
          <SettingChoice name="themeMode" label="Appearance" options={THEME_OPTIONS} />
        </LabeledGroup>
        <LabeledGroup label="This app">
          <RowGroup>
            <ListRow
              icon="shield-alt"
              title="About Yarrow"
              subtitle="What is stored, and where"
              onPress={() => navigation.navigate('About')}
            />
            <EraseRow />
          </RowGroup>
        </LabeledGroup>
      </ScrollContent>
    </TabScreen>
  );
}
