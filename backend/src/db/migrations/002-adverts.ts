export const adverts = `
create table adverts (
  id uuid primary key default gen_random_uuid(),
  business_id uuid not null references businesses on delete cascade,
  title text,
  type text,
  description text,
  pay_cents integer check (pay_cents between 100 and 10000),
  neighbourhood text,
  shifts jsonb not null default '[]',
  questions jsonb not null default '[]',
  state text not null default 'draft' check (state in ('draft', 'live', 'closed')),
  taken_down boolean not null default false,
  published_at timestamptz(3),
  created_at timestamptz(3) not null default now(),
  check (state = 'draft' or (num_nulls(title, type, description, pay_cents, neighbourhood, published_at) = 0
    and shifts <> '[]')),
  check (not (taken_down and state = 'live'))
);
create index adverts_business on adverts (business_id, created_at, id);

-- The latest change to each advert that search has ever listed. Every process's index follows it.
create table advert_changes (
  advert_id uuid primary key,
  revision bigint not null unique
);

-- The lock is held until commit, so revisions rise in commit order. The triggers are deferred,
-- which makes it the last lock that a transaction takes: it can't be part of a deadlock.
create function note_advert_change() returns trigger language plpgsql set search_path from current as $$
begin
  perform pg_advisory_xact_lock(hashtext('advert_changes'));
  insert into advert_changes
  select id, row_number() over (order by published_at) + (select coalesce(max(revision), 0) from advert_changes)
  from (
    select coalesce(new.id, old.id), null where tg_table_name = 'adverts'
    union all
    select id, published_at from adverts where tg_table_name = 'businesses' and business_id = new.id and state = 'live'
  ) changed (id, published_at)
  on conflict (advert_id) do update set revision = excluded.revision;
  return null;
end $$;

create constraint trigger advert_added after insert on adverts initially deferred
  for each row when (new.state = 'live') execute function note_advert_change();
create constraint trigger advert_edited after update on adverts initially deferred
  for each row when ('live' in (old.state, new.state)) execute function note_advert_change();
create constraint trigger advert_deleted after delete on adverts initially deferred
  for each row when (old.state = 'live') execute function note_advert_change();
create constraint trigger business_edited after update on businesses initially deferred
  for each row when ((old.name, old.verification, old.restricted) <> (new.name, new.verification, new.restricted))
  execute function note_advert_change();
`;
