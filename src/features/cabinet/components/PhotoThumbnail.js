import { Image, StyleSheet } from 'react-native';
import { useNavigation } from '@react-navigation/native';

import { Touchable } from '../../../components/ui';
import { useServices } from '../../../contexts/ServicesContext';
import { useStyles } from '../../../contexts/ThemeContext';

/** Shows photos[index] and opens the viewer. A photo is stored (fileUri) or new (temporaryUri). */
export function PhotoThumbnail({ photos, index }) {
  const navigation = useNavigation();
  const { photoStorage } = useServices();
  const styles = useStyles(createStyles);
  const uris = photos.map((photo) => photo.temporaryUri ?? photoStorage.resolveUri(photo.fileUri));

  return (
    <Touchable
      aria-label={`View photo ${index + 1}`}
      onPress={() => navigation.navigate('PhotoViewer', { uris, initialIndex: index })}
    >
      <Image source={{ uri: uris[index] }} resizeMethod="resize" style={styles.image} />
    </Touchable>
  );
}

const createStyles = ({ colors, radius }) =>
  StyleSheet.create({
    image: {
      width: 96,
      height: 96,
      borderRadius: radius.button,
      backgroundColor: colors.surfaceMuted,
    },
  });
