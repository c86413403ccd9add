/** Counts that every process shares. They are worth neither a sync to disk nor a place in a backup. */
export const wrongGuesses = `
create unlogged table wrong_guesses (
  key text primary key,
  hits integer not null,
  expires_at timestamptz(3) not null
);
`;
