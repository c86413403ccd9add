import { Notice } from '@/components/ui/Notice';
import type { Application } from '@/domain/api/applications';
import { isFinal } from '@/domain/statuses';
import { useFormat } from '@/hooks/useFormat';
import { useT } from '@/lib/i18n';

export function AppointmentNotice({ application: { appointment, status } }: { application: Application }) {
  const t = useT();
  const format = useFormat();
  if (!appointment || isFinal(status)) return null;
  const { kind, at, place } = appointment;
  return (
    <Notice
      icon="calendar-outline"
      text={t(`desk.detail.appointment.${kind}`, { when: format.dateTime(at), place })}
    />
  );
}
