import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton, Row, Text } from '../../components/ui';
import { useStyles } from '../../contexts/ThemeContext';
import { ZoomableImage } from './components/ZoomableImage';
import { createStyles } from './PhotoViewerScreen.style';

/** Route params: `uris` and `initialIndex`. */
export function PhotoViewerScreen({ navigation, route }) {
  const { uris, initialIndex } = route.params;
  const styles = useStyles(createStyles);
  const [index, setIndex] = useState(initialIndex);
  const label = `Photo ${index + 1} of ${uris.length}`;
  const moveIndex = (offset) => setIndex((index + offset + uris.length) % uris.length);

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <IconButton
        icon="times"
        label="Close"
        color="onInverse"
        onPress={navigation.goBack}
        style={styles.closeButton}
      />
      <ZoomableImage key={index} uri={uris[index]} label={label} onSwipe={moveIndex} />
      <Row gap="xl" style={styles.footer}>
        {uris.length > 1 && (
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            color="onInverse"
            onPress={() => moveIndex(-1)}
          />
        )}
        <Text variant="captionStrong" color="onInverse">
          {label}
        </Text>
        {uris.length > 1 && (
          <IconButton
            icon="chevron-right"
            label="Next photo"
            color="onInverse"
            onPress={() => moveIndex(1)}
          />
        )}
      </Row>
    </SafeAreaView>
  );
}
