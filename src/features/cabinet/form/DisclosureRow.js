import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Icon, ListRow } from '../../../components/ui';
import { useStyles } from '../../../contexts/ThemeContext';

/** A row that expands to show fields, or further rows with `hasRows`. */
export function DisclosureRow({
  icon,
  title,
  fieldNames = [],
  isInitiallyExpanded,
  hasRows,
  children,
}) {
  const styles = useStyles(createStyles);
  const { getValues, trigger } = useFormContext();
  const [isExpanded, setIsExpanded] = useState(
    () => isInitiallyExpanded ?? getValues(fieldNames).some(Boolean),
  );

  async function toggleExpanded() {
    // An invalid field stays visible, so that its error can never block Save unseen.
    const canCollapse = isExpanded && (await trigger(fieldNames));
    setIsExpanded(!canCollapse);
  }

  return (
    <>
      <ListRow
        aria-expanded={isExpanded}
        icon={icon}
        title={title}
        trailing={
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="outline" />
        }
        onPress={toggleExpanded}
      />
      {isExpanded && <View style={!hasRows && styles.fields}>{children}</View>}
    </>
  );
}

const createStyles = ({ spacing }) =>
  StyleSheet.create({
    fields: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
  });
