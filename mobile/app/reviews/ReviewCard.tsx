import { reportReasons, reviewRoutes, type Review } from '@samobranka/core/contract/reviews';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ChoiceSheet,
  IconButton,
  ListRow,
  RowGroup,
  Sheet,
  showSuccess,
} from '../../src/components';
import { useWrite } from '../../src/hooks/requests';
import { useMe } from '../../src/hooks/useMe';
import { useOnline } from '../../src/hooks/useOnline';
import { makeStyles } from '../../src/theme';
import { ReviewText } from './ReviewText';

function ReviewMenu({ review }: { review: Review }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const [sheet, setSheet] = useState<'actions' | 'reasons' | null>(null);
  const close = (): void => setSheet(null);
  const report = useWrite(reviewRoutes.report, {
    onSuccess: () => showSuccess(t('reviews.menu.reported')),
  });
  const hide = useWrite(reviewRoutes.hideAuthor, {
    onMutate: close,
    onSuccess: () => showSuccess(t('reviews.menu.hidden')),
  });

  return (
    <>
      <IconButton
        icon="more-vertical"
        tone="quiet"
        label={t('reviews.menu.open')}
        disabled={!online}
        onPress={() => setSheet('actions')}
        style={styles.opener}
      />
      <Sheet
        open={sheet === 'actions'}
        onClose={close}
        title={t('reviews.menu.open')}
        subtitle={review.authorName}
      >
        <RowGroup>
          <ListRow
            icon="flag"
            title={t('reviews.menu.report')}
            onPress={() => setSheet('reasons')}
          />
          <ListRow
            icon="eye-off"
            title={t('reviews.menu.hide')}
            subtitle={t('reviews.menu.hideHint')}
            trailing={false}
            onPress={() => hide.mutate({ params: { id: review.userId } })}
          />
        </RowGroup>
      </Sheet>
      <ChoiceSheet
        open={sheet === 'reasons'}
        onClose={close}
        title={t('reviews.menu.reportTitle')}
        options={reportReasons.map((value) => ({
          value,
          label: t(`reviews.menu.reasons.${value}`),
        }))}
        value={null}
        onChange={(reason) => report.mutate({ params: { id: review.id }, body: { reason } })}
      />
    </>
  );
}

/** A review on its venue's page, where other guests can report it or hide its author. */
export function ReviewCard({ review }: { review: Review }): ReactElement {
  const own = useMe().data?.id === review.userId;
  return (
    <ReviewText review={review} menu={!own && <ReviewMenu key={review.id} review={review} />} />
  );
}

const useStyles = makeStyles(({ space }) => ({
  opener: { marginLeft: -space.s, marginRight: -space.card, marginVertical: -space.s },
}));
