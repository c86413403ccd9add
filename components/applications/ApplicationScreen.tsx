import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';

import { AvailabilityGrid } from '@/components/availability/AvailabilityGrid';
import { SafetyMenu } from '@/components/safety/SafetyMenu';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { Txt } from '@/components/ui/Txt';
import { colors } from '@/constants/theme';
import type { Application } from '@/domain/api/applications';
import { isFinal, needsAppointment, type Role } from '@/domain/statuses';
import { useApplication } from '@/hooks/useApplications';
import { useMe } from '@/hooks/useMe';
import { useT } from '@/lib/i18n';

import { ApplicantSummary, JobSummary } from './ApplicationSummaries';
import { AppointmentNotice } from './AppointmentNotice';
import { RescheduleButton } from './AppointmentSheet';
import { MoveButtons } from './MoveButtons';
import { Stepper } from './Stepper';
import { Timeline } from './Timeline';

type Props = { application: Application; role: Role };

/** Only a business is given `student`. */
const isDeciding = ({ student, status, onHold }: Application) => !!student && !onHold && !isFinal(status);

function OtherPartyMenu({ application: { advert, student, studentId }, role }: Props) {
  const { ownerUserId, name } = advert.business;
  if (role === 'business')
    return (
      studentId && student && <SafetyMenu onDark name={student.name} target={{ targetUserId: studentId }} />
    );
  return (
    ownerUserId &&
    name && <SafetyMenu onDark name={name} target={{ targetUserId: ownerUserId, advertId: advert.id }} />
  );
}

function ApplicationBody({ application, role }: Props) {
  const t = useT();
  const { student, advert, questions, answers, threadId, status } = application;
  return (
    <>
      {role === 'business' ? (
        <ApplicantSummary application={application} />
      ) : (
        <JobSummary application={application} />
      )}
      {application.onHold && !isFinal(status) ? (
        <Notice tone="closed" text={t.problem({ code: 'illegal_move', params: { variant: 'on_hold' } })} />
      ) : (
        <AppointmentNotice application={application} />
      )}
      {isDeciding(application) && needsAppointment(status) && (
        <RescheduleButton application={application} kind={status} />
      )}
      {threadId && (
        <Button
          label={t('desk.detail.chat')}
          icon="chatbubbles-outline"
          kind="outlined"
          onPress={() => router.navigate(`/chat/${threadId}`)}
        />
      )}
      {role === 'student' && status === 'applied' && !application.onHold && (
        <Notice text={t('desk.detail.chatLater')} />
      )}
      {answers.length > 0 && (
        <Card emoji="💬" title={t('desk.detail.answers')}>
          {answers.map((answer, index) => (
            <View key={index}>
              <Txt kind="label" color={colors.muted}>
                {questions[index]}
              </Txt>
              <Txt selectable>{answer}</Txt>
            </View>
          ))}
        </Card>
      )}
      {student?.availability && (
        <Card emoji="🗓️" title={t('desk.detail.availability')} testID="applicant-week">
          <AvailabilityGrid value={student.availability} shifts={advert.shifts} />
        </Card>
      )}
      <Card emoji="🧭" title={t('desk.detail.timeline')} testID="timeline">
        <Stepper application={application} />
        <Timeline history={application.history} />
      </Card>
      {role === 'student' && !isFinal(status) && <MoveButtons application={application} role={role} />}
    </>
  );
}

export function ApplicationScreen() {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApplication(id);
  const role = useMe()?.user.role === 'business' ? 'business' : 'student';
  const header = (
    <TopBar
      fill={colors.forest}
      title={t(role === 'business' ? 'desk.detail.applicant' : 'desk.detail.application')}
      action={query.data && <OtherPartyMenu application={query.data} role={role} />}
    />
  );
  const footer = query.data && isDeciding(query.data) && <MoveButtons application={query.data} role={role} />;
  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query}>
        {(application) => <ApplicationBody application={application} role={role} />}
      </QueryView>
    </Screen>
  );
}
