/**
 * - A deleted account's id becomes null on its applications and threads. Messages name only their side, so
 *   that also anonymises them.
 * - A thread's row holds all that decides whether a message may be sent, so its lock settles every race.
 * - `socket_io_attachments` is the Socket.IO adapter's, for events too large for a NOTIFY.
 */
const tables = `
create table applications (
  id uuid primary key default gen_random_uuid(),
  position bigint generated always as identity,
  advert_id uuid not null references adverts,
  business_id uuid not null references businesses,
  student_id uuid references users,
  owner_id uuid references users,
  status text not null
    check (status in ('applied', 'shortlisted', 'interview', 'trial', 'hired', 'rejected', 'withdrawn')),
  questions jsonb not null,
  answers jsonb not null,
  history jsonb not null,
  appointment jsonb,
  overlap_pct integer not null,
  rejected_publication timestamptz,
  created_at timestamptz(3) not null default now()
);
create unique index applications_one_active on applications (advert_id, student_id)
  where status not in ('rejected', 'withdrawn');
create index applications_of_student on applications (student_id, position);
create index applications_of_owner on applications (owner_id, position);
create index applications_of_advert on applications (advert_id, position);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  position bigint generated always as identity,
  created_at timestamptz not null default now(),
  primary key (blocker_id, blocked_id)
);
create index blocks_of_blocked on blocks (blocked_id);

create table threads (
  id uuid primary key default gen_random_uuid(),
  application_id uuid not null unique references applications,
  student_id uuid references users,
  owner_id uuid references users,
  closed boolean not null default false,
  blocked boolean not null default false,
  owner_frozen boolean not null default false,
  last_seq integer not null default 0,
  last_message_at timestamptz(3) not null default now(),
  student_read_seq integer not null default 0,
  owner_read_seq integer not null default 0,
  student_unread integer not null default 0,
  owner_unread integer not null default 0
);
create index threads_of_student on threads (student_id, last_message_at, id);
create index threads_of_owner on threads (owner_id, last_message_at, id);

create table messages (
  id uuid not null default gen_random_uuid(),
  thread_id uuid not null references threads,
  seq integer not null,
  from_student boolean not null,
  text text not null,
  client_id text,
  sent_at timestamptz(3) not null,
  primary key (thread_id, seq)
);
create unique index messages_once on messages (thread_id, from_student, client_id) where client_id is not null;

create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  kind text not null,
  application_id uuid references applications,
  thread_id uuid references threads,
  status text,
  verification text,
  cancelled boolean,
  created_at timestamptz(3) not null default clock_timestamp(),
  read_at timestamptz
);
create index notifications_of_user on notifications (user_id, created_at, id);
create unique index notifications_one_per_thread on notifications (user_id, thread_id)
  where kind = 'message' and read_at is null;

create unlogged table socket_io_attachments (
  id bigserial primary key,
  created_at timestamptz not null default now(),
  payload bytea
);
`;

/** The one send path. Threads are locked in the order of their ids, so two batches cannot deadlock. */
const sendFunction = `
create function send_messages(batch jsonb) returns table (place integer, outcome text)
language plpgsql as $$
declare
  item record;
  thread threads;
  stored messages;
  by_student boolean;
  recipient uuid;
  notification notifications;
  names record;
begin
  for item in
    select * from jsonb_to_recordset(batch)
      as given (place integer, "threadId" uuid, "senderId" uuid, text text, "clientId" text)
    order by given."threadId", given.place
  loop
    place := item.place;
    select * into thread from threads
      where id = item."threadId" and item."senderId" in (student_id, owner_id) for no key update;
    if not found then
      outcome := '{"refusal": "not_found"}';
      return next;
      continue;
    end if;
    by_student := item."senderId" is not distinct from thread.student_id;
    recipient := case when by_student then thread.owner_id else thread.student_id end;

    select * into stored from messages
      where thread_id = thread.id and from_student = by_student and client_id = item."clientId";
    if found then
      outcome := json_build_object('id', stored.id, 'seq', stored.seq, 'sentAt', stored.sent_at, 'text', stored.text);
      return next;
      continue;
    end if;

    if thread.closed or thread.blocked or recipient is null or (thread.owner_frozen and not by_student) then
      outcome := '{"refusal": "thread_readonly"}';
      return next;
      continue;
    end if;

    insert into messages (thread_id, seq, from_student, text, client_id, sent_at)
      values (thread.id, thread.last_seq + 1, by_student, item.text, item."clientId",
        greatest(clock_timestamp(), thread.last_message_at + interval '1 millisecond'))
      returning * into stored;
    update threads set
      last_seq = stored.seq,
      last_message_at = stored.sent_at,
      student_unread = student_unread + (not by_student)::integer,
      owner_unread = owner_unread + by_student::integer
      where id = thread.id;
    insert into notifications (user_id, kind, application_id, thread_id, created_at)
      values (recipient, 'message', thread.application_id, thread.id, stored.sent_at)
      on conflict (user_id, thread_id) where kind = 'message' and read_at is null
      do update set created_at = excluded.created_at
      returning * into notification;
    select adverts.title, case when by_student
        then (select name from student_profiles where user_id = thread.student_id)
        else (select name from businesses where id = applications.business_id) end as sender
      into names
      from applications join adverts on adverts.id = applications.advert_id
      where applications.id = thread.application_id;

    outcome := json_build_object('id', stored.id, 'seq', stored.seq, 'sentAt', stored.sent_at,
      'fresh', json_build_object('recipientId', recipient, 'notificationId', notification.id,
        'applicationId', thread.application_id, 'advertTitle', names.title, 'peerName', names.sender));
    return next;
  end loop;
end
$$;
`;

export const hiring = tables + sendFunction;
