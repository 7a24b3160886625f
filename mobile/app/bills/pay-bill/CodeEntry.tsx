import { BILL_CODE_LENGTH, type Invitation } from '@samobranka/core/contract/bills';
import type { VenueCard } from '@samobranka/core/contract/venues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeInput, SectionTitle, Text } from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';
import { useNearestVenues, VenueChoice } from './VenueChoice';

interface CodeEntryProps {
  /** Without it the guest says where they are, since a code works only within its venue. */
  venueId?: string;
  error: string | null;
  onEnter: (invitation: Invitation) => void;
}

export function CodeEntry({ venueId: givenId, error, onEnter }: CodeEntryProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const nearest = useNearestVenues({ enabled: !givenId });
  const [chosen, setChosen] = useState<VenueCard>();
  const [typed, setTyped] = useState('');
  const venue = chosen ?? nearest.data?.[0];

  function enter(code: string, venueId = givenId ?? venue?.id): void {
    setTyped(code);
    if (venueId && code.length === BILL_CODE_LENGTH) onEnter({ venueId, code });
  }

  return (
    <>
      <SectionTitle title={t('bills.find.orCode')} />
      {!givenId && (
        <VenueChoice
          venue={venue}
          onChoose={(other) => {
            setChosen(other);
            enter(typed, other.id);
          }}
        />
      )}
      <CodeInput
        label={t('bills.find.code')}
        length={BILL_CODE_LENGTH}
        autoFocus={false}
        disabled={!online || !(givenId ?? venue)}
        error={error}
        onTextChange={enter}
      />
      <Text variant="caption">{t(online ? 'bills.find.codeHint' : 'bills.find.offline')}</Text>
    </>
  );
}
