import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { availabilityGrid } from '@/domain/weekRules';
import { useForm } from '@/hooks/useForm';
import { useSaveAvailability } from '@/hooks/useJobs';
import { useMe } from '@/hooks/useMe';
import { useWeekWords } from '@/hooks/useWeekWords';
import { useT } from '@/lib/i18n';

import { AvailabilityGrid } from './AvailabilityGrid';

export function AvailabilityScreen() {
  const t = useT();
  const { range } = useWeekWords();
  const stored = useMe()?.student?.availability ?? [];
  // Until the first edit it follows the profile, whose saved copy may be out of date.
  const [draft, setWeek] = useState<typeof stored>();
  const week = draft ?? stored;
  const [saved, setSaved] = useState(false);
  const form = useForm();
  const save = useSaveAvailability(form, () => setSaved(true));

  const submit = () => {
    const checked = form.check({ availability: availabilityGrid }, { availability: week });
    if (checked) save.run(checked.availability);
  };

  return (
    <Screen
      scroll={false}
      header={<TopBar title={t('jobs.grid.title')} />}
      footer={
        <Button label={t('jobs.grid.save')} busy={save.busy} disabled={save.disabled} onPress={submit} />
      }
    >
      <AvailabilityGrid
        value={week}
        error={form.error('availability')}
        onChange={(next) => {
          setWeek(next);
          form.clear('availability');
        }}
      />
      <LeaveGuard changed={week.map(range).join() !== stored.map(range).join()} saved={saved} />
    </Screen>
  );
}
