import type { EmployeeDocument } from '@shiftlark/domain/schemas/documents';
import { memo, type ReactNode } from 'react';
import { ExpiryLine } from '../records/Expiry';
import { RecordCard, type RecordItemProps } from '../records/RecordCard';

export const DocumentCard = memo(function DocumentCard(
  props: RecordItemProps<EmployeeDocument>,
): ReactNode {
  const { title, category, file, expiry, expiresOn } = props.record;
  return (
    <RecordCard {...props} resource="documents" title={title} hint={category || file.name}>
      {expiry && expiresOn ? <ExpiryLine expiry={expiry} expiresOn={expiresOn} /> : null}
    </RecordCard>
  );
});
