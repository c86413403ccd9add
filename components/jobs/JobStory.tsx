import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import { colors, space } from '@/constants/theme';
import type { JobDetail } from '@/domain/api/adverts';
import { areaName } from '@/domain/areas';
import { placeOf } from '@/domain/jobPlace';
import { usePhoto } from '@/hooks/usePhoto';
import { useT } from '@/lib/i18n';

import { JobMap } from './JobMap';

function Workplace({ job }: { job: JobDetail }) {
  const t = useT();
  const { business } = job;
  const photo = usePhoto(business.photoKey);
  const place = placeOf(job);
  return (
    <Card emoji="📍" title={t('jobs.detail.where')}>
      <View style={styles.business}>
        {photo ? (
          <Image source={{ uri: photo }} accessibilityLabel={business.name} style={styles.photo} />
        ) : (
          <Avatar name={business.name} size={50} />
        )}
        <Txt kind="bar" style={styles.name}>
          {business.name}
        </Txt>
      </View>
      {business.neighbourhood !== job.neighbourhood && (
        <Txt color={colors.secondary}>
          {t('jobs.detail.elsewhere', { name: areaName(job.neighbourhood) })}
        </Txt>
      )}
      <Txt selectable color={colors.secondary}>
        {business.address}
      </Txt>
      {place && <JobMap place={place} />}
    </Card>
  );
}

/** The part of Job detail that a card's data lacks. A deleted business leaves no description or details. */
export function JobStory({ job }: { job: JobDetail }) {
  const t = useT();
  return (
    <>
      {job.description ? (
        <Card emoji="📝" title={t('jobs.detail.about')}>
          <Txt selectable color={colors.secondary}>
            {job.description}
          </Txt>
        </Card>
      ) : null}
      {job.questions.length > 0 && (
        <Card emoji="💬" title={t('jobs.detail.questions')}>
          {job.questions.map((question, index) => (
            <Txt key={index} color={colors.secondary}>
              {index + 1}. {question}
            </Txt>
          ))}
        </Card>
      )}
      {job.business.name ? <Workplace job={job} /> : null}
    </>
  );
}

const styles = StyleSheet.create({
  business: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  photo: { width: 50, height: 50, borderRadius: 25 },
  name: { flex: 1, minWidth: 0 },
});
