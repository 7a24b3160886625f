import { BILL_CODE_LENGTH, type Invitation } from '@samobranka/core/contract/bills';
import type { VenueCard } from '@samobranka/core/contract/venues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardBones, CodeInput, SectionTitle, Skeleton, Text } from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';
import { useNearestVenues, VENUE_PICTURE_SIZE, VenueChoice } from './VenueChoice';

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
  const venueId = givenId ?? venue?.id;
  // The venue sheet refetches the same query after a failure, and must stay mounted meanwhile.
  const isFirstLoad = nearest.isLoading && !nearest.isFetched;
  const hint = venueId || isFirstLoad ? 'codeHint' : 'chooseVenueFirst';

  function submitCode(code: string, targetVenueId = venueId): void {
    setTyped(code);
    if (targetVenueId && code.length === BILL_CODE_LENGTH)
      onEnter({ venueId: targetVenueId, code });
  }

  return (
    <>
      <SectionTitle title={t('bills.find.orCode')} />
      {isFirstLoad && (
        <Skeleton>
          <CardBones count={1} picture={VENUE_PICTURE_SIZE} />
        </Skeleton>
      )}
      {!givenId && !isFirstLoad && (
        <VenueChoice
          venue={venue}
          onChoose={(other) => {
            setChosen(other);
            submitCode(typed, other.id);
          }}
        />
      )}
      <CodeInput
        label={t('bills.find.code')}
        length={BILL_CODE_LENGTH}
        autoFocus={false}
        disabled={!online || !venueId}
        error={error}
        onTextChange={submitCode}
      />
      <Text variant="caption">{t(`bills.find.${online ? hint : 'offline'}`)}</Text>
    </>
  );
}
