import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMemberName } from '../../hooks/useMemberName';
import { useOptimisticValue } from '../../hooks/useOptimisticValue';
import { Chip } from '../Chip';
import { MemberSheet } from './MemberSheet';

export function MemberFilter({
  memberId,
  onChange,
}: {
  memberId: string | undefined;
  onChange: (memberId: string | undefined) => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [shownId, changeMember] = useOptimisticValue(memberId, onChange);
  const label = useMemberName(shownId) ?? t('common.everyone');
  return (
    <>
      <Chip
        role="button"
        icon="person-outline"
        label={label}
        isSelected={Boolean(shownId)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MemberSheet
          title={t('common.person')}
          nullLabel={t('common.everyone')}
          memberId={memberId}
          onChange={(selectedId) => changeMember(selectedId ?? undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
