import type { AdvertCopy, ReportCase, Resolution } from '../../../domain/api/review';
import { areaName } from '../../../domain/areas';
import { common } from '../../../locales/en/common';
import { inWords, moment, nameOrDeleted } from '../format';
import { useChange } from '../hooks';
import { Confirmed } from '../ui/Confirmed';
import { Facts } from '../ui/Facts';
import { Failure } from '../ui/Failure';
import type { Announce } from '../ui/Workbench';
import { WriteButton } from '../ui/WriteButton';
import { submitDecision } from './submitDecision';

const DAYS = Object.values(common.dayShort);
const OUTCOMES = { take_down: 'Advert taken down', suspend: 'User suspended' };

export const SUSPENSION_WARNING =
  'They will be signed out everywhere. Their adverts close, and their coming appointments are cancelled.';

const advertFacts = (advert: AdvertCopy) => ({
  Title: advert.title,
  Description: advert.description,
  Pay: advert.payPerHour === null ? null : `${advert.payPerHour.toFixed(2)} €/h`,
  Neighbourhood: advert.neighbourhood && areaName(advert.neighbourhood),
  Shifts: advert.shifts.map(({ day, start, end }) => `${DAYS[day]} ${start}–${end}`).join(', ') || null,
  Questions: advert.questions.join('\n') || null,
});

export function ReportSheet({ report, announce }: { report: ReportCase; announce: Announce }) {
  const { advert, messages } = report.evidence;
  const names = { reporter: 'The reporter', target: nameOrDeleted(report.targetName) };
  const resolve = useChange((resolution: Resolution) =>
    submitDecision(
      `/review/reports/${report.id}`,
      resolution,
      `${resolution.action ? OUTCOMES[resolution.action] : 'Report dismissed'}.`,
      announce,
    ),
  );
  return (
    <div className="sheet">
      <div className="card stack">
        <h2>{names.target}</h2>
        <Facts
          facts={{
            Reason: inWords(report.reason),
            Note: report.note,
            Received: moment(report.createdAt),
            Outcome: report.action && OUTCOMES[report.action],
          }}
        />
        <Failure error={resolve.error} />
        {report.state === 'open' && (
          <div className="actions">
            <WriteButton onClick={() => resolve.mutate({ state: 'dismissed' })}>Dismiss</WriteButton>
            {report.advertId && (
              <Confirmed
                label="Take advert down"
                warning="The advert will close, and its owner can’t reopen it."
                onConfirm={() => resolve.mutate({ state: 'actioned', action: 'take_down' })}
              />
            )}
            {report.targetUserId && (
              <Confirmed
                label="Suspend user"
                warning={SUSPENSION_WARNING}
                onConfirm={() => resolve.mutate({ state: 'actioned', action: 'suspend' })}
              />
            )}
          </div>
        )}
      </div>
      {!advert && !messages && <p className="card quiet">This report has no copy of an advert or a chat.</p>}
      {advert && (
        <div className="card stack">
          <h3>The advert when it was reported</h3>
          <Facts facts={advertFacts(advert)} />
        </div>
      )}
      {messages && (
        <div className="card stack">
          <h3>The last messages before the report</h3>
          {messages.length === 0 && <p className="quiet">The chat had no messages.</p>}
          {messages.map(({ from, text, sentAt }, index) => (
            <p key={index} className={`message ${from}`}>
              <small>
                {names[from]} · {moment(sentAt)}
              </small>
              {text}
            </p>
          ))}
        </div>
      )}
    </div>
  );
}
