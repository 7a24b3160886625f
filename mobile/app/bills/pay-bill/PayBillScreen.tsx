import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure, Notice, Page, Scroll, Skeleton } from '../../../src/components';
import type { ScreenProps } from '../../navigation/params';
import { BillSkeleton, BillProgressSkeleton } from '../skeletons';
import { CodeEntry } from './CodeEntry';
import { useJoinBill } from './useJoinBill';
import { Viewfinder } from './Viewfinder';

function JoiningPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <Page
      title={t('bills.title')}
      subtitle={t('bills.find.opening')}
      header={<BillProgressSkeleton />}
    >
      <Scroll>
        <Skeleton>
          <BillSkeleton />
        </Skeleton>
      </Scroll>
    </Page>
  );
}

export function PayBillScreen({ route, navigation }: ScreenProps<'PayBill'>): ReactElement {
  const { venueId, token } = route.params ?? {};
  const { t } = useTranslation();
  const { join, scan, isBusy, problem } = useJoinBill();

  useEffect(() => {
    if (token) join({ token });
  }, [token, join]);

  // A refused link falls back to the scanner and the code.
  const isRefused = problem !== undefined && !problem.retry;
  useEffect(() => {
    if (isRefused) navigation.setParams({ token: undefined });
  }, [isRefused, navigation]);

  if (token && !problem) return <JoiningPage />;
  if (token && problem?.retry) {
    return (
      <Page title={t('bills.title')}>
        <Scroll>
          <Failure message={problem.text} onRetry={problem.retry} />
        </Scroll>
      </Page>
    );
  }

  const isAboutCode = problem?.with === 'code' && !problem.retry;
  return (
    <Page
      title={t('bills.find.title')}
      subtitle={t(isBusy ? 'bills.find.opening' : 'bills.camera.aim')}
    >
      <Scroll>
        <Viewfinder onScan={scan} />
        {problem && !isAboutCode && (
          <Notice
            tone="bad"
            text={problem.text}
            action={problem.retry && { label: t('common.retry'), onPress: problem.retry }}
          />
        )}
        <CodeEntry venueId={venueId} error={isAboutCode ? problem.text : null} onEnter={join} />
      </Scroll>
    </Page>
  );
}
