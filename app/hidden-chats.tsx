import { ThreadList } from '@/components/chat/ThreadList';
import { EmptyView } from '@/components/ui/EmptyView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { useT } from '@/lib/i18n';

export default function HiddenChats() {
  const t = useT();
  return (
    <Screen scroll={false} header={<TopBar title={t('chat.hiddenTitle')} />}>
      <ThreadList
        shelf="hidden"
        empty={<EmptyView emoji="🙈" title={t('chat.emptyHidden')} text={t('chat.emptyHiddenText')} />}
      />
    </Screen>
  );
}
