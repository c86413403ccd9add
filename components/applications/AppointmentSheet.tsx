import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DateField } from '@/components/ui/DateField';
import { Input } from '@/components/ui/Input';
import { TimeField } from '@/components/ui/TimeField';
import type { Application } from '@/domain/api/applications';
import { fromCityTime, toCityTime } from '@/domain/cityTime';
import { appointmentRules } from '@/domain/hiringRules';
import { limits } from '@/domain/limits';
import { Problem } from '@/domain/problem';
import { text } from '@/domain/rules';
import type { AppointmentKind } from '@/domain/statuses';
import { startTime } from '@/domain/weekRules';
import { useApplicationChange } from '@/hooks/useApplications';
import { useForm } from '@/hooks/useForm';
import { useMe } from '@/hooks/useMe';
import { useOnline } from '@/hooks/useOnline';
import { useT } from '@/lib/i18n';
import { type Meeting, moveApplication, rescheduleAppointment } from '@/services/applications';

const typedRules = { date: text(limits.shortText), time: startTime, place: appointmentRules.place };

type Props = { application: Application; kind: AppointmentKind; onClose: () => void };

export function AppointmentSheet({ application: { id, status, appointment }, kind, onClose }: Props) {
  const t = useT();
  const form = useForm();
  const address = useMe()?.business?.address ?? '';
  const rescheduling = kind === status;
  const [typed, setTyped] = useState(() => {
    if (!rescheduling || !appointment) return { date: '', time: '', place: address };
    const { date, time } = toCityTime(appointment.at);
    return { date, time, place: appointment.place };
  });
  const save = useApplicationChange(
    (meeting: Meeting) =>
      rescheduling ? rescheduleAppointment(id, meeting) : moveApplication(id, kind, meeting),
    { onDone: onClose },
  );
  const edit = (name: keyof typeof typed) => (value: string) => {
    setTyped({ ...typed, [name]: value });
    form.clear(name);
    form.clear('at');
  };
  function submit() {
    const checked = form.check(typedRules, typed);
    if (!checked) return;
    const at = fromCityTime(checked.date, checked.time);
    if (!at) return form.setProblems([new Problem('no_such_time', 'at')]);
    const meeting = form.check(appointmentRules, { at: at.toISOString(), place: checked.place });
    if (meeting) save.run(meeting);
  }
  return (
    <ConfirmSheet
      open
      title={t(`desk.moves.${rescheduling ? 'reschedule' : kind}`)}
      confirmLabel={t('desk.moves.confirm')}
      busy={save.busy}
      disabled={save.disabled}
      onConfirm={submit}
      onClose={onClose}
    >
      <DateField
        label={t('desk.moves.date')}
        value={typed.date}
        error={form.error('date')}
        onChange={edit('date')}
      />
      <TimeField
        label={t('desk.moves.time')}
        value={typed.time}
        error={form.error('time') ?? form.error('at')}
        onChange={edit('time')}
      />
      <Input
        label={t('desk.moves.place')}
        icon="location-outline"
        value={typed.place}
        error={form.error('place')}
        onChangeText={edit('place')}
      />
    </ConfirmSheet>
  );
}

export function RescheduleButton(sheet: Omit<Props, 'onClose'>) {
  const t = useT();
  const online = useOnline();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label={t('desk.moves.reschedule')}
        icon="calendar-outline"
        kind="outlined"
        disabled={!online}
        onPress={() => setOpen(true)}
      />
      {open && <AppointmentSheet {...sheet} onClose={() => setOpen(false)} />}
    </>
  );
}
