import type { LineFields } from '@samobranka/core/contract/staff-bills';
import { useCallback, useState } from 'react';
import { newId } from '../../../src/services/new-id';

export interface DraftLine extends LineFields {
  /** Made here, so that sending the draft twice adds nothing twice. */
  id: string;
  /** The menu item's id, or any other for a line that was typed. */
  key: string;
  isTyped: boolean;
}

/** Puts a line into the draft, changes its quantity, or at zero takes it out. */
export type PutLine = (line: Omit<DraftLine, 'id'>) => void;

export function useDraft(): [DraftLine[], PutLine] {
  const [lines, setLines] = useState<DraftLine[]>([]);
  const put = useCallback<PutLine>((line) => {
    const id = newId();
    setLines((draft) => {
      const isDrafted = draft.some(({ key }) => key === line.key);
      return (isDrafted ? draft : [...draft, { ...line, id }])
        .map((drafted) => (drafted.key === line.key ? { ...drafted, qty: line.qty } : drafted))
        .filter(({ qty }) => qty > 0);
    });
  }, []);
  return [lines, put];
}
