import { StyleSheet } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

/** Content under a bold heading. `action` holds the props of a LinkButton. */
export function Section({ title, icon, action, children }) {
  const styles = useStyles(createStyles);
  return (
    <Column gap="sm" style={styles.section}>
      <Row style={styles.header}>
        {icon && <Icon name={icon} size={15} />}
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        {action && <LinkButton {...action} isInHeader />}
      </Row>
      {children}
    </Column>
  );
}

/** Content under a small uppercase label. */
export function LabeledGroup({ label, children }) {
  const styles = useStyles(createStyles);
  return (
    <Column gap="sm" style={styles.section}>
      <Text role="heading" variant="overline" color="textMuted" style={styles.header}>
        {label}
      </Text>
      {children}
    </Column>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    section: { marginTop: spacing.xs },
    header: { paddingHorizontal: spacing.xs },
    title: { flex: 1 },
  });
