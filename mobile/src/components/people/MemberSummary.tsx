import type { Member } from '@shiftlark/domain/schemas/members';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Avatar } from '../Avatar';
import { Card } from '../Card';
import { Column, Row } from '../layout/Stack';
import { Pill } from '../Pill';

/** The card at the top of a member's page. `children` are more pills. */
export function MemberSummary({
  member,
  children,
}: {
  member: Member;
  children?: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="lg">
        <Avatar name={member.displayName} size={60} />
        <Column gap="xs" isFlexible>
          <AppText variant="section">{member.displayName}</AppText>
          <Row gap="sm" isWrapping>
            <Pill icon="person" label={t(`terms.roles.${member.role}`)} />
            {children}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
