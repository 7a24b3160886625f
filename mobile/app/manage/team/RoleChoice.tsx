import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceList } from '../../../src/components';

interface RoleChoiceProps {
  isManager: boolean;
  disabled?: boolean;
  onChange: (isManager: boolean) => void;
}

export function RoleChoice({ isManager, disabled, onChange }: RoleChoiceProps): ReactElement {
  const { t } = useTranslation();
  const options = [
    { value: false, label: t('team.staff'), hint: t('team.staffMay'), disabled },
    { value: true, label: t('team.manager'), hint: t('team.managerMay'), disabled },
  ];
  return (
    <ChoiceList label={t('team.role')} options={options} value={isManager} onChange={onChange} />
  );
}
