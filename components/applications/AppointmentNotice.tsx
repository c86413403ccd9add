import { Notice } from '@/components/ui/Notice';
import type { Application } from '@/domain/api/applications';
import { needsAppointment } from '@/domain/statuses';
import { useFormat } from '@/hooks/useFormat';
import { useT } from '@/lib/i18n';

export function AppointmentNotice({ application: { appointment, status } }: { application: Application }) {
  const t = useT();
  const format = useFormat();
  if (!needsAppointment(status)) return null;
  if (!appointment)
    return <Notice tone="waiting" icon="calendar-outline" text={t('desk.detail.cancelled')} />;
  const { kind, at, place } = appointment;
  return (
    <Notice
      icon="calendar-outline"
      text={t(`desk.detail.appointment.${kind}`, { when: format.dateTime(at), place })}
    />
  );
}
