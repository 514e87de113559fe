import { Card, LabeledGroup, Text } from '../../../components/ui';
import { calculateAdherence } from '../../../domain/adherence';
import { ADHERENCE_DEFINITION, formatAdherence } from '../../../domain/statistics';

const STREAK_DEFINITION =
  'The streak counts days in a row with every scheduled dose taken. Today counts once it is complete.';

function getTrendDefinition({ dayCount, previousCounts }) {
  const adherence = calculateAdherence(previousCounts);
  const detail =
    adherence === null
      ? 'which had no doses to count'
      : `when it was ${formatAdherence(adherence)}`;
  return `The trend compares adherence with the ${dayCount} days before, ${detail}.`;
}

export function FigureDefinitions({ statistics }) {
  const definitions = [ADHERENCE_DEFINITION, STREAK_DEFINITION, getTrendDefinition(statistics)];
  return (
    <LabeledGroup label="About these figures">
      <Card>
        {definitions.map((definition) => (
          <Text key={definition} variant="caption" color="textMuted">
            {definition}
          </Text>
        ))}
      </Card>
    </LabeledGroup>
  );
}
