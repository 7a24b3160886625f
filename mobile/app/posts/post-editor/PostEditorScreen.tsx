import {
  MAX_POST_BODY_LENGTH,
  MAX_POST_TITLE_LENGTH,
  postContent,
  postKinds,
  staffPostRoutes,
} from '@samobranka/core/contract/posts';
import { venueDate } from '@samobranka/core/rules/time';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  BottomAction,
  Field,
  Page,
  PillSwitch,
  Scroll,
  showSuccess,
  useLeaveGuard,
} from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useMe } from '../../../src/hooks/useMe';
import { useNow } from '../../../src/hooks/useNow';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import { useVenue } from '../../../src/hooks/useVenue';
import { newId } from '../../../src/services/new-id';
import type { ScreenProps } from '../../navigation/params';
import { EndDate } from './EndDate';

const BLANK = { kind: 'news', title: '', body: '', validUntil: null } as const;

export function PostEditorScreen({ navigation, route }: ScreenProps<'PostEditor'>): ReactElement {
  const { t } = useTranslation();
  const { venueId, post } = route.params;
  const venue = useMe().data?.venue;
  const isLoyaltyPartner = useVenue(venueId).data?.loyaltyPartner;
  const now = useNow();
  const [id] = useState(newId);
  const { control, formState, handleSubmit } = useSchemaForm(postContent, {
    defaultValues: post ?? BLANK,
  });
  const kind = useController({ control, name: 'kind' }).field;
  const validUntil = useController({ control, name: 'validUntil' }).field;
  const allowLeaving = useLeaveGuard(formState.isDirty);

  function onSuccess(): void {
    showSuccess(t(post ? 'common.saved' : 'posts.editor.published'));
    allowLeaving();
    navigation.goBack();
  }
  const publish = useWrite(staffPostRoutes.publish, { onSuccess, refreshes: ['venues'] });
  const edit = useWrite(staffPostRoutes.edit, { onSuccess, refreshes: ['venues'] });
  const isForbidden = kind.value === 'promotion' && isLoyaltyPartner === false;

  return (
    <Page
      title={t(post ? 'posts.editor.editTitle' : 'posts.staff.write')}
      subtitle={venue?.name}
      header={
        <PillSwitch
          options={postKinds.map((value) => ({ value, label: t(`posts.kind.${value}`) }))}
          value={kind.value}
          onChange={kind.onChange}
        />
      }
    >
      <Scroll>
        <Field
          control={control}
          name="title"
          label={t('posts.editor.title')}
          maxLength={MAX_POST_TITLE_LENGTH}
        />
        <Field
          control={control}
          name="body"
          label={t('posts.editor.body')}
          maxLength={MAX_POST_BODY_LENGTH}
          multiline
        />
        {venue && (
          <EndDate
            today={venueDate(now, venue.utcOffsetMinutes)}
            value={validUntil.value}
            onChange={validUntil.onChange}
          />
        )}
      </Scroll>
      <BottomAction
        label={t(post ? 'common.save' : 'posts.editor.publish')}
        note={post ? null : t('posts.editor.publishNote')}
        blockedBy={isForbidden && t('posts.editor.partnersOnly')}
        loading={publish.isPending || edit.isPending}
        onPress={handleSubmit((content) =>
          post
            ? edit.mutate({ params: { id: post.id }, body: content })
            : publish.mutate({ body: { id, ...content } }),
        )}
      />
    </Page>
  );
}
