import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import { jobLooks } from '@/constants/jobLooks';
import { colors, space } from '@/constants/theme';
import type { Job } from '@/domain/api/adverts';
import { areaName } from '@/domain/areas';
import { useT } from '@/lib/i18n';

// The colour runs on above the content, where iOS bounces.
const OVERSCROLL = 600;

/** Continues the top bar but scrolls away, since a long title would leave a small phone no room for the job. */
export function JobHero({ job }: { job: Job }) {
  const t = useT();
  const { emoji, hue } = jobLooks[job.type];
  return (
    <View style={[styles.hero, { backgroundColor: hue }]}>
      <Txt kind="hero" role="heading" color={colors.onDark} maxFontSizeMultiplier={1.3}>
        {emoji} {job.title}
      </Txt>
      <Txt kind="strong" color={colors.onDark} numberOfLines={2}>
        {job.business.name || t('common.deletedUser')}
      </Txt>
      <View style={styles.area}>
        <Icon name="location-outline" size={16} color={colors.onDark} />
        <Txt kind="label" color={colors.onDark} style={styles.areaName}>
          {areaName(job.neighbourhood)}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    gap: space.sm,
    marginTop: -OVERSCROLL - space.gutter,
    paddingTop: OVERSCROLL,
    marginHorizontal: -space.gutter,
    paddingHorizontal: space.gutter,
    paddingBottom: space.lg,
  },
  area: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  areaName: { flex: 1 },
});
