import { useNavigation } from '@react-navigation/native';
import {
  managementRoutes,
  strandedVisits,
  STRANDS_VISITS,
  type StrandedVisits,
  type VenueChanges,
} from '@samobranka/core/contract/management';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomAction, Scroll, showSuccess, useLeaveGuard } from '../../../src/components';
import { showFailure } from '../../../src/hooks/requests';
import { useVenueWrite } from '../useManagedVenue';
import { StrandedSheet } from './StrandedSheet';

interface SettingsFormProps<Values extends FieldValues, Output> extends PropsWithChildren {
  form: UseFormReturn<Values, unknown, Output>;
  /** For a body that must not scroll, such as a map. */
  fixed?: boolean;
  note?: string | null;
}

/** Sending a field that was not touched would undo what a colleague has saved meanwhile. */
function editedOnly(
  values: VenueChanges,
  typed: FieldValues,
  initial: FieldValues = {},
): VenueChanges {
  const edited = Object.entries(values).filter(
    ([field]) => JSON.stringify(typed[field]) !== JSON.stringify(initial[field]),
  );
  return Object.fromEntries(edited);
}

/** Saves a form of the venue's fields and goes back, after a word on any visits that it strands. */
export function SettingsForm<Values extends FieldValues, Output extends VenueChanges>(
  props: SettingsFormProps<Values, Output>,
): ReactElement {
  const { form, fixed, note, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, defaultValues } = useFormState({ control: form.control });
  const markSaved = useLeaveGuard(isDirty);
  const [stranded, setStranded] = useState<StrandedVisits | null>(null);
  const change = useVenueWrite(managementRoutes.change, (error) =>
    error.code === STRANDS_VISITS
      ? setStranded(strandedVisits.parse(error.details))
      : showFailure(error),
  );

  function leave(): void {
    markSaved();
    showSuccess(t('common.saved'));
    navigation.goBack();
  }

  function save(confirmStranded: boolean): Promise<void> {
    return form.handleSubmit((values) => {
      const body = { ...editedOnly(values, form.getValues(), defaultValues), confirmStranded };
      change.mutate({ body }, { onSuccess: leave });
    })();
  }

  return (
    <>
      {fixed ? children : <Scroll>{children}</Scroll>}
      <BottomAction
        label={t('common.save')}
        note={note}
        loading={change.isPending}
        onPress={() => save(false)}
      />
      {stranded && (
        <StrandedSheet
          stranded={stranded}
          saving={change.isPending}
          onSave={() => save(true)}
          onClose={() => setStranded(null)}
        />
      )}
    </>
  );
}
