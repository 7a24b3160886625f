import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardBones, Notice, Page, Scroll, Skeleton } from '../../../src/components';
import type { ScreenProps } from '../../navigation/params';
import { CodeEntry } from './CodeEntry';
import { useJoinBill } from './useJoinBill';
import { Viewfinder } from './Viewfinder';

export function PayBillScreen({ route }: ScreenProps<'PayBill'>): ReactElement {
  const { venueId, token } = route.params ?? {};
  const { t } = useTranslation();
  const { join, scan, isBusy, problem } = useJoinBill();

  useEffect(() => {
    if (token) join({ token });
  }, [token, join]);

  const isAboutCode = problem?.with === 'code' && !problem.retry;
  return (
    <Page
      title={t('bills.find.title')}
      subtitle={t(isBusy ? 'bills.find.opening' : 'bills.camera.aim')}
    >
      <Scroll>
        {token && !problem ? (
          <Skeleton>
            <CardBones count={2} lines={5} />
          </Skeleton>
        ) : (
          <>
            <Viewfinder onScan={scan} />
            {problem && !isAboutCode && (
              <Notice
                tone="bad"
                text={problem.text}
                action={problem.retry && { label: t('common.retry'), onPress: problem.retry }}
              />
            )}
            <CodeEntry venueId={venueId} error={isAboutCode ? problem.text : null} onEnter={join} />
          </>
        )}
      </Scroll>
    </Page>
  );
}
