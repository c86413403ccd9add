import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ButtonRow, sharedWidth } from '@/components/ui/ButtonRow';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Txt } from '@/components/ui/Txt';
import { colors } from '@/constants/theme';
import type { Application } from '@/domain/api/applications';
import { hasFallenThrough, legalMoves, needsAppointment, type Role, type Status } from '@/domain/statuses';
import { useApplicationChange } from '@/hooks/useApplications';
import { useT } from '@/lib/i18n';
import { moveApplication } from '@/services/applications';

import { AppointmentSheet } from './AppointmentSheet';

type Move = Exclude<Status, 'applied'>;

export function MoveButtons({ application, role }: { application: Application; role: Role }) {
  const t = useT();
  const { id, status, student } = application;
  const [asking, setAsking] = useState<Exclude<Move, 'shortlisted'>>();
  const close = () => setAsking(undefined);
  const move = useApplicationChange((to: Move) => moveApplication(id, to), { onDone: close });
  const moves = legalMoves(status, role).filter((to) => to !== 'applied');
  return (
    <>
      {move.disabled && (
        <Txt kind="caption" color={colors.secondary}>
          {t('desk.offline')}
        </Txt>
      )}
      <ButtonRow>
        {moves.map((to, index) => (
          <Button
            key={to}
            size={moves.length > 2 ? 'small' : 'medium'}
            label={t(`desk.moves.${to}`)}
            kind={hasFallenThrough(to) ? 'dangerOutlined' : index === 0 ? 'filled' : 'outlined'}
            busy={move.busy && to === 'shortlisted' && !asking}
            disabled={move.disabled || move.busy}
            style={sharedWidth}
            onPress={() => (to === 'shortlisted' ? move.run(to) : setAsking(to))}
          />
        ))}
      </ButtonRow>
      {asking &&
        (needsAppointment(asking) ? (
          <AppointmentSheet application={application} kind={asking} onClose={close} />
        ) : (
          <ConfirmSheet
            open
            danger={hasFallenThrough(asking)}
            title={t(`desk.moves.ask.${asking}`, { name: student?.name ?? '' })}
            text={t(`desk.moves.effect.${asking}`)}
            confirmLabel={t(`desk.moves.${asking}`)}
            busy={move.busy}
            disabled={move.disabled}
            onConfirm={() => move.run(asking)}
            onClose={close}
          />
        ))}
    </>
  );
}
