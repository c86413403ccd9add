/** Letters such as ł, ø and ı carry no separate accent, yet a reviewer types them as l, o and i. */
export const plainLetters = String.raw`
drop index users_find, student_profiles_find, businesses_find;

create or replace function folded(words text) returns text language sql immutable parallel safe
  return lower(translate(
    replace(regexp_replace(normalize(words, nfd), '[\u0300-\u036f]', '', 'g'), 'ß', 'ss'),
    'łŁøØđĐı', 'llooddi'));

create index users_find on users ((folded(email) collate "C"));
create index student_profiles_find on student_profiles using gin (name_words(name));
create index businesses_find on businesses using gin (name_words(name || ' ' || tax_id));
`;
