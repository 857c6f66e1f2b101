import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { usePickPhoto } from '../../data/hooks/photos';
import { selectMeasurementMedia } from '../../domain/visitMedia';
import { formatLocation, formatMeasurement } from '../../i18n/format';
import { spacing } from '../../theme';
import { AddPhotoButtons, AddPhotoMenu } from './AddPhotoControls';
import { PhotoTile } from './PhotoTile';
import { ReusePhotoButton } from './ReusePhotoButton';
import { TileGrid } from './Tile';
import { TraceTile } from './TraceTile';
import { TracingTile } from './TracingTile';

/** A `measurement` with its photos and tracings or, if it is null, those that belong to no row. */
export function MediaCard({ visit, measurement }) {
  const { t } = useTranslation();
  const pickPhoto = usePickPhoto();
  const measurementId = measurement?.id;
  const { photos, tracings } = selectMeasurementMedia(visit, measurementId ?? null);
  const subject = measurement ? formatLocation(measurement) : null;
  const hasTiles = photos.length > 0;
  const isRowUntraced = Boolean(measurement) && tracings.length === 0;
  const hasMenu = Boolean(measurement) && hasTiles;
  const canReusePhoto = Boolean(measurement) && !hasTiles && visit.photos.length > 0;
  const photoControls = { target: { visitId: visit.id, measurementId }, subject, pickPhoto };

  return (
    <Card role="group" aria-label={subject ?? t('visit.photos')} style={styles.card}>
      {measurement ? (
        <Row style={styles.header}>
          <MeasurementSummary measurement={measurement} />
          {hasMenu ? <AddPhotoMenu {...photoControls} /> : null}
        </Row>
      ) : null}
      {measurement?.notes ? (
        <Text selectable color="textSecondary" style={styles.header}>
          {measurement.notes}
        </Text>
      ) : null}
      {hasTiles ? (
        <TileGrid>
          {photos.map(photo => (
            <Fragment key={photo.id}>
              <PhotoTile photo={photo} subject={subject} />
              {photo.isTraced && !isRowUntraced ? null : (
                <TraceTile photo={photo} subject={subject} />
              )}
            </Fragment>
          ))}
          {tracings.map(tracing => (
            <TracingTile key={tracing.id} tracing={tracing} horseId={visit.horseId} />
          ))}
        </TileGrid>
      ) : null}
      <ErrorBanner error={pickPhoto.error} />
      {hasMenu ? null : <AddPhotoButtons {...photoControls} />}
      {canReusePhoto ? (
        <ReusePhotoButton photos={visit.photos} measurementId={measurementId} subject={subject} />
      ) : null}
    </Card>
  );
}

function MeasurementSummary({ measurement }) {
  return (
    <View style={styles.summary}>
      <Text role="heading" variant="heading">
        {formatLocation(measurement)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatMeasurement(measurement)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  header: { paddingLeft: spacing.xs },
  summary: { flex: 1, gap: 2 },
});
