import type { MemberRecord } from '@shiftlark/domain/schemas/records';
import type { ReactNode } from 'react';
import type { RecordResource } from '../../api/records';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { IconWell } from '../../components/IconWell';
import { openScreen } from '../../navigation/navigate';
import { RECORD_KINDS } from './record-kinds';

export interface RecordItemProps<Item> {
  record: Item;
  /** For a list of several members' records. */
  hasMemberName: boolean;
}

interface RecordCardProps extends RecordItemProps<MemberRecord> {
  resource: RecordResource;
  title: string;
  hint: string;
  children?: ReactNode;
}

/** A record in a list. It opens the record's detail. */
export function RecordCard({
  resource,
  record,
  hasMemberName,
  title,
  hint,
  children,
}: RecordCardProps): ReactNode {
  const { icon, detailScreen } = RECORD_KINDS[resource];
  return (
    <Card onPress={() => openScreen(detailScreen, { id: record.id })}>
      <CardHeading
        leading={
          hasMemberName ? <Avatar name={record.memberName} /> : <IconWell icon={icon} size={44} />
        }
        title={title}
        hint={hint}
      >
        {hasMemberName && (
          <AppText variant="caption" color="label">
            {record.memberName}
          </AppText>
        )}
      </CardHeading>
      {children}
    </Card>
  );
}
