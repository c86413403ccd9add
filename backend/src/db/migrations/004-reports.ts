export const reports = String.raw`
create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid not null references users,
  target_user_id uuid not null references users,
  advert_id uuid references adverts on delete set null,
  reason text not null check (reason in ('spam', 'harassment', 'fake', 'unsafe', 'other')),
  note text,
  evidence jsonb not null,
  state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
  action text check (action in ('take_down', 'suspend')),
  created_at timestamptz(3) not null default now()
);
create index reports_queue on reports (state, created_at, id);
create index reports_reporter on reports (reporter_id);
create index reports_target on reports (target_user_id);
create index reports_advert on reports (advert_id);

-- A removed reviewer's email is free again, yet the audit log must still say who acted.
create table former_reviewers (
  user_id uuid primary key references users,
  email text not null
);

create function folded(words text) returns text language sql immutable parallel safe
  return lower(regexp_replace(normalize(words, nfd), '[\u0300-\u036f]', '', 'g'));

create function name_words(words text) returns tsvector language sql immutable parallel safe
  return to_tsvector('simple', regexp_replace(folded(words), '[[:punct:]·’]', ' ', 'g'));

create function word_starts(words text) returns tsquery language sql immutable parallel safe
  return (select string_agg(quote_literal(word) || ':*', ' & ')::tsquery
    from unnest(tsvector_to_array(name_words(words))) as word);

create index users_by_age on users (created_at, id);
create index users_find on users ((folded(email) collate "C"));
create index student_profiles_find on student_profiles using gin (name_words(name));
create index businesses_find on businesses using gin (name_words(name || ' ' || tax_id));
`;
