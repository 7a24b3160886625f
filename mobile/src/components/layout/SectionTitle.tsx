import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { Row } from './Stack';

interface SectionTitleProps {
  title: string;
  icon?: IconName;
  trailing?: ReactNode;
}

export function SectionTitle({ title, icon, trailing }: SectionTitleProps): ReactElement {
  return (
    <Row>
      {icon && <Icon name={icon} size={16} />}
      <Text variant="subheading" role="heading" grow>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}
