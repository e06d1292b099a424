import * as api from '../generated';
import { type RecordKind, useRecord } from './recordKind';

export const recordKinds = {
  message: {
    listKey: api.getListMessagesQueryKey,
    detailKey: api.getGetMessageQueryKey,
    fetch: api.getMessage,
  },
  occurrence: {
    listKey: api.getListOccurrencesQueryKey,
    detailKey: api.getGetOccurrenceQueryKey,
    fetch: api.getOccurrence,
  },
  package: {
    listKey: api.getListPackagesQueryKey,
    detailKey: api.getGetPackageQueryKey,
    fetch: api.getPackage,
  },
  remote: { listKey: api.getListRemotesQueryKey, detailKey: api.getGetRemoteQueryKey, fetch: api.getRemote },
  reservation: {
    listKey: api.getListReservationsQueryKey,
    detailKey: api.getGetReservationQueryKey,
    fetch: api.getReservation,
  },
  vehicle: {
    listKey: api.getListVehiclesQueryKey,
    detailKey: api.getGetVehicleQueryKey,
    fetch: api.getVehicle,
  },
  visitor: {
    listKey: api.getListVisitorsQueryKey,
    detailKey: api.getGetVisitorQueryKey,
    fetch: api.getVisitor,
  },
} satisfies Record<string, RecordKind>;

export const useMessage = (id: string) => useRecord(recordKinds.message, id);
export const useOccurrence = (id: string) => useRecord(recordKinds.occurrence, id);
export const usePackage = (id: string) => useRecord(recordKinds.package, id);
export const useReservation = (id: string) => useRecord(recordKinds.reservation, id);
export const useVehicle = (id: string) => useRecord(recordKinds.vehicle, id);
export const useVisitor = (id: string, enabled?: boolean) => useRecord(recordKinds.visitor, id, enabled);

/** Its history is missing until the remote itself has been fetched. */
export const useRemote = (id: string) => useRecord<api.Remote | api.RemoteDetail>(recordKinds.remote, id);
