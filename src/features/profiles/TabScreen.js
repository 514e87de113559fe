import { useState } from 'react';

import { Column, Icon, Row, Screen, Text, Touchable } from '../../components/ui';
import { useStyles } from '../../contexts/ThemeContext';
import { useActiveProfile } from './ActiveProfileContext';
import { ProfileAvatar } from './components/ProfileAvatar';
import { ProfileSheet } from './components/ProfileSheet';
import { createStyles } from './TabScreen.style';

/**
 * The frame of every tab: its title, and the button that opens the profile sheet. `children` are a
 * ScrollContent or a list, and an optional FloatingActionButton.
 */
export function TabScreen({ title, subtitle, children }) {
  const styles = useStyles(createStyles);
  const profile = useActiveProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Screen>
      <Row style={styles.header}>
        <Column isFlexible>
          <Text variant="caption" color="textMuted" isCompact>
            {/* The space keeps the line's height while the subtitle loads. */}
            {subtitle ?? ' '}
          </Text>
          <Text role="heading" variant="pageTitle" isCompact>
            {title}
          </Text>
        </Column>
        <Column style={styles.profileControl}>
          <Touchable
            aria-label={`${profile.name}, switch profile`}
            onPress={() => setIsSheetOpen(true)}
            style={styles.profileButton}
          >
            <Text variant="bodyStrong" numberOfLines={1} isCompact style={styles.profileName}>
              {profile.name}
            </Text>
            <Icon name="chevron-down" size={12} />
          </Touchable>
          {/* Outside the button, so that the initial is not part of its visible label. */}
          <Column style={styles.avatar}>
            <ProfileAvatar profile={profile} size={32} />
          </Column>
        </Column>
      </Row>
      <Column isFlexible>{children}</Column>
      {isSheetOpen && <ProfileSheet onClose={() => setIsSheetOpen(false)} />}
    </Screen>
  );
}
