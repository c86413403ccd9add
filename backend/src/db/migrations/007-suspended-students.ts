export const suspendedStudents = `
create index users_suspended on users (id) where suspended_at is not null;
update threads set owner_frozen = true where student_id in (select id from users where suspended_at is not null);
`;
