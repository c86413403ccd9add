import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { colors } from '@/constants/theme';
import { useServiceFacts } from '@/hooks/useMe';
import { useT } from '@/lib/i18n';

const topics = {
  privacy: ['kept', 'seen', 'id', 'maps', 'erased'],
  terms: ['service', 'honest', 'safety', 'data'],
} as const;

export function LegalPage({ page }: { page: keyof typeof topics }) {
  const t = useT();
  const facts = useServiceFacts();
  return (
    <Screen header={<TopBar title={t(`account.${page}`)} />}>
      <QueryView query={facts}>
        {({ documentRetentionDays, operatorContact }) => (
          <>
            {topics[page].map((topic) => (
              <Card key={topic} title={t(`account.legal.${topic}Title`)}>
                <Txt color={colors.secondary}>
                  {t(`account.legal.${topic}`, { days: documentRetentionDays })}
                </Txt>
              </Card>
            ))}
            {operatorContact ? (
              <Txt selectable>{t('account.contact', { contact: operatorContact })}</Txt>
            ) : null}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
