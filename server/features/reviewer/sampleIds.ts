/** The invented home that a store reviewer signs in to. Its panics reach nobody. */
export const reviewSample = {
  condominiumId: '00000000-0000-4000-8000-00000005a001',
  unitId: '00000000-0000-4000-8000-00000005a002',
  residentId: '00000000-0000-4000-8000-00000005a003',
  areaId: '00000000-0000-4000-8000-00000005a004',
  remoteId: '00000000-0000-4000-8000-00000005a005',
  visitorId: '00000000-0000-4000-8000-00000005a006',
  messageId: '00000000-0000-4000-8000-00000005a007',
};
