import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { EmptyView } from '@/components/ui/EmptyView';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/theme';
import { useThreads } from '@/hooks/chat/useThreads';
import { useMe } from '@/hooks/useMe';
import { useT } from '@/lib/i18n';

import { ThreadList } from './ThreadList';

// On the web, expo-router would strip the base path `/app` from a bare `/applicants`.
const firstSteps = {
  student: { text: 'chat.emptyStudent', action: 'chat.browseJobs', href: '/jobs' },
  business: { text: 'chat.emptyBusiness', action: 'chat.seeApplicants', href: '/(business)/applicants' },
} as const;

/** The Messages tab of both roles. */
export function Inbox() {
  const t = useT();
  const [shelf, setShelf] = useState<'open' | 'closed'>('open');
  const { text, action, href } = firstSteps[useMe()?.business ? 'business' : 'student'];
  // The tab's badge counts these too, so the chip has to lead to them.
  const closedUnread = useThreads('closed').items?.reduce((sum, { unread }) => sum + unread, 0);
  const empty =
    shelf === 'closed' ? (
      <EmptyView emoji="🗂️" title={t('chat.emptyClosed')} text={t('chat.emptyClosedText')} />
    ) : (
      <EmptyView emoji="💬" title={t('chat.emptyOpen')} text={t(text)}>
        <Button label={t(action)} onPress={() => router.navigate(href)} />
      </EmptyView>
    );
  return (
    <Screen scroll={false} header={<PageTitle dark title={t('chat.title')} />}>
      <View role="radiogroup" aria-label={t('chat.title')} style={styles.shelves}>
        <Chip
          pill
          role="radio"
          label={t('chat.open')}
          chosen={shelf === 'open'}
          onPress={() => setShelf('open')}
        />
        <Chip
          pill
          role="radio"
          label={t('chat.closed')}
          count={closedUnread || undefined}
          chosen={shelf === 'closed'}
          onPress={() => setShelf('closed')}
        />
      </View>
      <ThreadList key={shelf} shelf={shelf} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  shelves: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
});
