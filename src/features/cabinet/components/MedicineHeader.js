import { MedicineIcon } from '../../../components/MedicineIcon';
import { Column, Row, Text } from '../../../components/ui';
import { capitalizeText } from '../../../domain/text';
import { MedicineBadges } from './MedicineBadges';

// A longer name does not fit beside the icon at the larger size.
const MAX_SHORT_NAME_LENGTH = 12;

export function MedicineHeader({ medicine }) {
  const { name, strength, form, usage } = medicine;
  const description = [strength, form !== 'other' && form].filter(Boolean).join(' ');
  const details = [strength ? description : capitalizeText(description), usage].filter(Boolean);

  return (
    <Row gap="lg">
      <MedicineIcon medicine={medicine} size={84} />
      <Column isFlexible gap="xs">
        <Text
          role="heading"
          variant={name.length > MAX_SHORT_NAME_LENGTH ? 'title' : 'pageTitle'}
          isCompact
        >
          {name}
        </Text>
        {details.length > 0 && <Text color="textMuted">{details.join('\n')}</Text>}
        <MedicineBadges medicine={medicine} />
      </Column>
    </Row>
  );
}
