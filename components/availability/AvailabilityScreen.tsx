import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { FieldError } from '@/components/ui/FieldError';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { availabilityGrid } from '@/domain/weekRules';
import { useForm } from '@/hooks/useForm';
import { useSaveAvailability } from '@/hooks/useJobs';
import { useMe } from '@/hooks/useMe';
import { useWeekWords } from '@/hooks/useWeekWords';
import { goBack } from '@/lib/goBack';
import { useT } from '@/lib/i18n';

import { AvailabilityGrid } from './AvailabilityGrid';

export function AvailabilityScreen() {
  const t = useT();
  const { range } = useWeekWords();
  const navigation = useNavigation();
  const stored = useMe()?.student?.availability ?? [];
  // Until the first edit it follows the profile, whose saved copy may be out of date.
  const [draft, setWeek] = useState<typeof stored>();
  const week = draft ?? stored;
  const [saved, setSaved] = useState(false);
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  const form = useForm();
  const save = useSaveAvailability(form, () => setSaved(true));

  const edited = week.map(range).join() !== stored.map(range).join();
  usePreventRemove(edited && !saved, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (saved) goBack();
  }, [saved]);

  const submit = () => {
    const checked = form.check({ availability: availabilityGrid }, { availability: week });
    if (checked) save.run(checked.availability);
  };

  return (
    <Screen
      header={<TopBar title={t('jobs.grid.title')} />}
      footer={
        <>
          <FieldError message={form.error('availability')} />
          <Button label={t('jobs.grid.save')} busy={save.busy} disabled={save.disabled} onPress={submit} />
        </>
      }
    >
      <AvailabilityGrid
        value={week}
        onChange={(next) => {
          setWeek(next);
          form.clear('availability');
        }}
      />
      {leaving && (
        <ConfirmSheet
          open
          danger
          title={t('jobs.grid.discardTitle')}
          confirmLabel={t('jobs.grid.discard')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
