import { useNavigation } from '@react-navigation/native';
import { joiningRoutes, type Application } from '@samobranka/core/contract/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, Card, Row, Text, useConfirm } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';

export function ApplicationCard({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const withdraw = useWrite(joiningRoutes.withdraw);
  const declined = application.state === 'declined';

  async function putAway(): Promise<void> {
    const question = { ...t('team.application.withdrawal', { returnObjects: true }), danger: true };
    if (declined || (await confirm(question))) withdraw.mutate({ params: { id: application.id } });
  }

  return (
    <Card gap="s">
      <Badge
        tone={declined ? 'bad' : 'waiting'}
        label={t(declined ? 'team.application.declined' : 'team.application.pending')}
      />
      <Text variant="subheading">{application.venueName}</Text>
      <Text tone="quiet">{application.reason ?? t('team.application.wait')}</Text>
      <Row wrap>
        <Button
          compact
          grow
          needsNetwork
          variant="secondary"
          label={t(declined ? 'team.application.hide' : 'team.application.withdraw')}
          loading={withdraw.isPending}
          onPress={putAway}
        />
        {declined && (
          <Button
            compact
            grow
            label={t('team.application.again')}
            onPress={() => navigation.navigate('JoinVenue')}
          />
        )}
      </Row>
    </Card>
  );
}
