/** The invented home that a store reviewer signs in to. Its panics reach nobody. */
export const reviewSample = {
  condominiumId: '00000000-0000-4000-8000-00000005a001',
  unitId: '00000000-0000-4000-8000-00000005a002',
  residentId: '00000000-0000-4000-8000-00000005a003',
};
