import {getLeadName} from '@sunward/domain';

const UNKNOWN_RECORD_ID = '00000000-0000-4000-8000-000000000000';

/** Offers alerts for the first cached lead and deal, and one for a record that does not exist. */
export function ScriptedAlerts({pushService}) {
  function findCachedRecord(type) {
    const {sunward} = document.querySelector('iframe').contentWindow;
    return sunward.getStore().getState().serverRecords.tables[type].flat()[0];
  }

  function emitLeadAlert() {
    const lead = findCachedRecord('leads');
    pushService.emitAlert({
      title: 'New lead',
      body: lead ? getLeadName(lead) : 'Not on this device',
      recordType: 'lead',
      recordId: lead?.id ?? UNKNOWN_RECORD_ID,
      phone: lead?.phone,
    });
  }

  function emitDealAlert(deal) {
    pushService.emitAlert({
      title: 'Deal updated',
      body: deal?.title ?? 'Not on this device',
      recordType: 'deal',
      recordId: deal?.id ?? UNKNOWN_RECORD_ID,
    });
  }

  return (
    <div className="row">
      <button type="button" onClick={emitLeadAlert}>
        Lead alert
      </button>
      <button type="button" onClick={() => emitDealAlert(findCachedRecord('deals'))}>
        Deal alert
      </button>
      <button type="button" onClick={() => emitDealAlert(undefined)}>
        Missing record
      </button>
    </div>
  );
}
