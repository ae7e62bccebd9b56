import type { Member } from '@shiftlark/domain/schemas/members';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Chevron } from '../../components/Chevron';
import { Column, Row } from '../../components/layout/Stack';
import { describeMember } from '../../components/people/MemberSheet';
import { Pill } from '../../components/Pill';
import { openScreen } from '../../navigation/navigate';
import { spacing } from '../../theme/metrics';

interface PersonCardProps {
  person: Pick<Member, 'id' | 'displayName' | 'email' | 'role' | 'teamName'>;
  /** A status pill. */
  children: ReactNode;
}

/** A member or an invite in a list. It opens the member's page. */
export function PersonCard({ person, children }: PersonCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card onPress={() => openScreen('MemberDetail', { id: person.id })} style={styles.card}>
      <Row>
        <Avatar name={person.displayName} />
        <Column gap="xs" isFlexible>
          <Row gap="sm" isWrapping style={styles.title}>
            <AppText variant="row" style={styles.name}>
              {person.displayName}
            </AppText>
            {person.role !== 'employee' && <Pill isTag label={t(`terms.roles.${person.role}`)} />}
            {children}
          </Row>
          <AppText variant="hint" color="muted" numberOfLines={1}>
            {describeMember(person)}
          </AppText>
        </Column>
        <Chevron />
      </Row>
    </Card>
  );
}

/** Renders nothing for an active member who has joined. */
export function MemberStatusPill({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  if (!member.active) return <Pill tone="neutral" label={t('company.member.inactive')} />;
  if (!member.authUserId) return <Pill tone="warning" label={t('company.member.notJoined')} />;
  return null;
}

export const MemberCard = memo(function MemberCard({ member }: { member: Member }): ReactNode {
  return (
    <PersonCard person={member}>
      <MemberStatusPill member={member} />
    </PersonCard>
  );
});

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  title: { rowGap: spacing.xs },
  name: { flexShrink: 1 },
});
