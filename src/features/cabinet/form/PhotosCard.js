import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Banner, Button, Card, Icon, Row, Text, Touchable } from '../../../components/ui';
import { useServices } from '../../../contexts/ServicesContext';
import { useStyles } from '../../../contexts/ThemeContext';
import { MAX_PHOTO_COUNT } from '../../../domain/photo';
import { PhotoThumbnail } from '../components/PhotoThumbnail';
import { usePhotoPicker } from './usePhotoPicker';

const SOURCES = {
  camera: { label: 'Camera', icon: 'camera', description: 'the camera' },
  library: { label: 'Library', icon: 'images', description: 'your photo library' },
};

function DeniedSourcesBanner({ deniedSources }) {
  const { device } = useServices();
  const descriptions = deniedSources.map((source) => SOURCES[source].description).join(' or ');
  return (
    <Banner
      tone="neutral"
      icon="lock"
      message={`Yarrow isn’t allowed to use ${descriptions}.`}
      action={{ label: 'Allow in phone settings', onPress: device.openSystemSettings }}
    />
  );
}

export function PhotosCard() {
  const styles = useStyles(createStyles);
  const { getValues } = useFormContext();
  const { value: photos, onChange } = useController({ name: 'photos' }).field;
  const { deniedSources, busySource, pickPhotos } = usePhotoPicker();
  const allowedSources = Object.keys(SOURCES).filter((source) => !deniedSources.includes(source));

  async function addPhotos(source) {
    const pickedPhotos = await pickPhotos(source, MAX_PHOTO_COUNT - photos.length);
    onChange([...getValues('photos'), ...pickedPhotos]);
  }

  const counter = (
    <Text variant="caption" color="textMuted">
      {photos.length} of {MAX_PHOTO_COUNT}
    </Text>
  );

  return (
    <Card title="Photos" accessory={counter}>
      {photos.length > 0 && (
        <Row gap="md" isWrapping>
          {photos.map((photo, index) => (
            <View key={photo.id ?? photo.temporaryUri}>
              <PhotoThumbnail photos={photos} index={index} />
              <Touchable
                aria-label={`Remove photo ${index + 1}`}
                onPress={() => onChange(photos.filter((other) => other !== photo))}
                style={styles.removeButton}
              >
                <View style={styles.removeIcon}>
                  <Icon name="times" size={12} color="onInverse" />
                </View>
              </Touchable>
            </View>
          ))}
        </Row>
      )}
      {photos.length < MAX_PHOTO_COUNT && allowedSources.length > 0 && (
        <Row gap="md" isWrapping>
          {allowedSources.map((source) => (
            <Button
              key={source}
              variant="tinted"
              icon={SOURCES[source].icon}
              label={SOURCES[source].label}
              isBusy={busySource === source}
              isDisabled={busySource !== null}
              onPress={() => addPhotos(source)}
              style={styles.sourceButton}
            />
          ))}
        </Row>
      )}
      {deniedSources.length > 0 && <DeniedSourcesBanner deniedSources={deniedSources} />}
    </Card>
  );
}

const createStyles = ({ colors, radius, size, spacing }) =>
  StyleSheet.create({
    sourceButton: { flexGrow: 1, minWidth: '45%' },
    removeButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: size.touchTarget,
      height: size.touchTarget,
      alignItems: 'flex-end',
      padding: spacing.xs,
    },
    removeIcon: {
      width: 26,
      height: 26,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radius.full,
      backgroundColor: colors.inverseSurface,
    },
  });
