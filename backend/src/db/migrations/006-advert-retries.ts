export const advertRetries = `
alter table adverts add column client_id text;
create unique index adverts_once on adverts (business_id, client_id) where client_id is not null;
`;
