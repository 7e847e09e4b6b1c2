import type { InviteDocument } from '@nofri/contracts/documents';
import { useEffect, useRef, useState } from 'react';

import { useAppStore } from '@/context/runtime';
import type { CalendarRecord } from '@/domain/calendars/calendar-record';
import type { Result } from '@/stores/account/result';

import { useRequest } from './use-request';

type InviteResult = Result<InviteDocument | null>;

interface InviteState {
  /** Undefined while the code is being read or changed. */
  result: InviteResult | undefined;
  isOffline: boolean;
  reloadInvite: () => void;
  issueInvite: () => void;
  revokeInvite: () => void;
}

/** The invite of a calendar that the user owns. It is read from the server and never stored. */
export function useInvite({ id, memberUids }: CalendarRecord): InviteState {
  const sharing = useAppStore('sharing', (state) => state);
  const isOffline = useAppStore('sync', (state) => state.status === 'offline');
  const { isBusy, runRequest } = useRequest('toast');
  const [result, setResult] = useState<InviteResult>();
  const [reloadCount, setReloadCount] = useState(0);
  /** Increases with each read and change, so that a slow read cannot replace a newer result. */
  const version = useRef(0);

  // Removing a member voids the code, so a change of the member count causes a new read.
  useEffect(() => {
    version.current += 1;
    const readVersion = version.current;
    void sharing.readInvite(id).then((readResult) => {
      if (version.current === readVersion) setResult(readResult);
    });
  }, [sharing, id, memberUids.length, isOffline, reloadCount]);

  function reloadInvite(): void {
    setResult(undefined);
    setReloadCount((count) => count + 1);
  }

  function changeInvite(sendChange: (id: string) => Promise<Result<InviteDocument | void>>): void {
    void runRequest(async () => {
      const changeResult = await sendChange(id);
      version.current += 1;
      if (changeResult.ok) setResult({ ok: true, value: changeResult.value ?? null });
      // A request without a response may still have voided the displayed code.
      else reloadInvite();
      return changeResult;
    });
  }

  return {
    result: isBusy ? undefined : result,
    isOffline,
    reloadInvite,
    issueInvite: () => changeInvite(sharing.issueInvite),
    revokeInvite: () => changeInvite(sharing.revokeInvite),
  };
}
