import {
  Banner,
  ListRow,
  QueryContent,
  Row,
  RowGroup,
  ScrollContent,
  Section,
  StackScreen,
} from '../../components/ui';
import { useNow, useToday } from '../../contexts/ClockContext';
import { isCourseFinished } from '../../domain/medicine';
import { listNextDoses } from '../../domain/schedule';
import { addDays } from '../../domain/time';
import { useFocusedQuery } from '../../hooks/useFocusedQuery';
import { DoseRecordRow } from '../doses/DoseRecordRow';
import { useGetMedicineDetailQuery } from './cabinet.api';
import { MedicineActions } from './components/MedicineActions';
import { MedicineFacts } from './components/MedicineFacts';
import { MedicineFigures } from './components/MedicineFigures';
import { MedicineHeader } from './components/MedicineHeader';
import { NEXT_DOSE_COUNT, NextDoses } from './components/NextDoses';
import { PhotoThumbnail } from './components/PhotoThumbnail';
import { useMedicineState } from './useMedicineState';

function StatusBanner({ medicine }) {
  const today = useToday();
  const { archiveMedicines } = useMedicineState();

  if (medicine.archived) {
    return (
      <Banner
        tone="blue"
        icon="archive"
        title="Archived"
        message="Its history is kept, and no doses are scheduled."
      />
    );
  }
  if (isCourseFinished(medicine, today)) {
    return (
      <Banner
        tone="blue"
        icon="flag-checkered"
        message="No more doses are scheduled. Archiving keeps the history."
        action={{ label: 'Archive this course', onPress: () => archiveMedicines([medicine]) }}
      />
    );
  }
  return null;
}

function MedicineDetail({ medicine, photos, scheduledDoses, recentDoses, onSeeAll }) {
  const now = useNow();
  const today = useToday();
  // Today's doses come from the log, which differs from the schedule while an edit is deferred.
  const nextDoses = [
    ...scheduledDoses.filter((dose) => dose.status === 'pending' && dose.scheduledAt > now),
    ...listNextDoses(medicine, addDays(today, 1), NEXT_DOSE_COUNT),
  ].slice(0, NEXT_DOSE_COUNT);

  return (
    <>
      <MedicineHeader medicine={medicine} />
      <StatusBanner medicine={medicine} />
      <MedicineFigures medicine={medicine} scheduledDoses={scheduledDoses} />
      <MedicineFacts medicine={medicine} nextDose={nextDoses[0]} />
      <MedicineActions medicine={medicine} />
      {photos.length > 0 && (
        <Section title="Photos">
          <Row isWrapping>
            {photos.map((photo, index) => (
              <PhotoThumbnail key={photo.id} photos={photos} index={index} />
            ))}
          </Row>
        </Section>
      )}
      <NextDoses doses={nextDoses} doseUnit={medicine.doseUnit} />
      <Section
        title="Recent doses"
        action={recentDoses.length > 0 && { label: 'See all', onPress: onSeeAll }}
      >
        <RowGroup hasIcons={false}>
          {recentDoses.map((dose) => (
            <DoseRecordRow
              key={dose.id}
              doseEvent={dose}
              showsStrength={dose.strength !== medicine.strength}
            />
          ))}
          {recentDoses.length === 0 && (
            <ListRow
              icon="history"
              tone="neutral"
              title="No doses yet"
              subtitle="Doses you mark on Today appear here."
            />
          )}
        </RowGroup>
      </Section>
    </>
  );
}

/** Route params: `medicineId`. */
export function MedicineDetailScreen({ navigation, route }) {
  const { medicineId } = route.params;
  const query = useFocusedQuery(useGetMedicineDetailQuery, { medicineId, today: useToday() });
  const openScreen = (name) => navigation.navigate(name, { medicineId });

  return (
    <StackScreen headerAction={{ label: 'Edit', onPress: () => openScreen('MedicineForm') }}>
      <ScrollContent>
        <QueryContent query={query}>
          {(detail) =>
            detail && <MedicineDetail {...detail} onSeeAll={() => openScreen('DoseHistory')} />
          }
        </QueryContent>
      </ScrollContent>
    </StackScreen>
  );
}
