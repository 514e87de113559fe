import appConfig from '../../../app.json';
import { Logo } from '../../components/Logo';
import {
  Banner,
  Card,
  Column,
  LabeledGroup,
  ListRow,
  Row,
  RowGroup,
  ScrollContent,
  StackScreen,
  Text,
} from '../../components/ui';

const STORAGE_FACTS = [
  {
    icon: 'mobile-alt',
    title: 'On this phone',
    subtitle:
      'Records and photos are kept in Yarrow’s own storage. The phone’s lock protects them; Yarrow adds no password of its own.',
  },
  {
    icon: 'plane',
    title: 'Never sent anywhere',
    subtitle:
      'There is no account, server, tracking or crash reporting. Records leave Yarrow when you export or share them.',
  },
  {
    icon: 'cloud',
    title: 'Phone backups',
    subtitle:
      'An iPhone’s own backup includes Yarrow. Android’s cloud backup does not, so export your records from time to time.',
  },
  {
    icon: 'file-export',
    title: 'Exports and reports',
    subtitle: 'Anyone who has one can read it. They don’t include photos.',
  },
];

export function AboutScreen() {
  return (
    <StackScreen title="About Yarrow">
      <ScrollContent>
        <Card variant="summary">
          <Row gap="lg">
            <Logo size={64} />
            <Column isFlexible>
              <Text variant="pageTitle" color="onSummary" isCompact>
                Yarrow
              </Text>
              <Text color="onSummary">Version {appConfig.expo.version}</Text>
            </Column>
          </Row>
        </Card>
        <Banner
          tone="blue"
          icon="user-md"
          title="Not medical advice"
          message="Yarrow records what you enter. It doesn’t check doses, interactions or readings. Ask a doctor or pharmacist about those."
        />
        <LabeledGroup label="What is stored, and where">
          <RowGroup>
            {STORAGE_FACTS.map((fact) => (
              <ListRow key={fact.title} accessible {...fact} />
            ))}
          </RowGroup>
        </LabeledGroup>
        <Text variant="small" color="textMuted" align="center">
          Typeface: Inter, by the Inter Project Authors. Icons: Font Awesome Free, by Fonticons.
          Both are used under the SIL Open Font License.
        </Text>
      </ScrollContent>
    </StackScreen>
  );
}
