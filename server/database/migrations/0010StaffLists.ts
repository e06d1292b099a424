// The provider's lists of these run across every unit, and grow for as long as the server does.
export const m0010StaffLists = `
create index on visitors (created_at, id);
create index on occurrences (created_at, id);
create index on reservations (starts_at, id);
`;
