// Release 1.0.0 did not note who came from a roster. An import saves all of its records at one instant, which tells.
export const m0020Listings = `
update residents set listed_as = 'resident'
  where id in (select resident_id from residencies where imported)
    or created_at in (select created_at from units union select created_at from residents group by 1 having count(*) > 1);
`;
