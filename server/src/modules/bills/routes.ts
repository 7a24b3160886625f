import { billRoutes } from '@samobranka/core/contract/bills';
import { staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { claimLine, giveUpClaim, takeEvenParts } from './claim';
import { closeBill } from './close-bill';
import { addLines, changeLine, removeLine } from './edit-lines';
import { listChanges } from './history';
import { joinBill } from './join-bill';
import { openBill } from './open-bill';
import { listMyBills, readBill } from './read-bills';
import { listStaffBills, readStaffBill } from './read-staff-bills';
import { recordSettlement, undoSettlement } from './record-settlement';
import { endStalledPayment, releaseClaims } from './unblock-bill';

export const billEndpoints: Endpoint[] = [
  endpoint(billRoutes.join, (context, { caller, body }) => joinBill(context, caller.id, body)),
  endpoint(billRoutes.mine, (context, { caller, query }) => listMyBills(context, caller.id, query)),
  endpoint(billRoutes.get, (context, { caller, params }) => readBill(context, caller, params.id)),
  endpoint(billRoutes.claim, (context, { caller, params, body }) =>
    claimLine(context, caller, params, body),
  ),
  endpoint(billRoutes.unclaim, (context, { caller, params }) =>
    giveUpClaim(context, caller, params),
  ),
  endpoint(billRoutes.takeEvenParts, (context, { caller, params, body }) =>
    takeEvenParts(context, caller, params.id, body),
  ),
  endpoint(billRoutes.leaveEvenSplit, (context, { caller, params }) =>
    giveUpClaim(context, caller, { id: params.id, lineId: null }),
  ),

  endpoint(staffBillRoutes.list, (context, { caller, query }) =>
    listStaffBills(context, caller, query),
  ),
  endpoint(staffBillRoutes.open, (context, { caller, body }) => openBill(context, caller, body)),
  endpoint(staffBillRoutes.get, (context, { caller, params }) =>
    readStaffBill(context, caller, params.id),
  ),
  endpoint(staffBillRoutes.history, ({ db }, { caller, params, query }) =>
    listChanges(db, caller, params.id, query),
  ),
  endpoint(staffBillRoutes.addLines, (context, { caller, params, body }) =>
    addLines(context, caller, params.id, body.lines),
  ),
  endpoint(staffBillRoutes.changeLine, (context, { caller, params, body }) =>
    changeLine(context, caller, params, body),
  ),
  endpoint(staffBillRoutes.removeLine, (context, { caller, params }) =>
    removeLine(context, caller, params),
  ),
  endpoint(staffBillRoutes.releaseClaims, (context, { caller, params, query }) =>
    releaseClaims(context, caller, { ...params, ...query }),
  ),
  endpoint(staffBillRoutes.endPayment, (context, { caller, params }) =>
    endStalledPayment(context, caller, params),
  ),
  endpoint(staffBillRoutes.settle, (context, { caller, params, body }) =>
    recordSettlement(context, caller, params.id, body),
  ),
  endpoint(staffBillRoutes.undoSettlement, (context, { caller, params }) =>
    undoSettlement(context, caller, params),
  ),
  endpoint(staffBillRoutes.close, (context, { caller, params, query }) =>
    closeBill(context, caller, params.id, query.only),
  ),
];
