import type { MemberRecord } from '@shiftlark/domain/schemas/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteRecordMutation, type RecordResource } from '../../api/records';
import { Button } from '../../components/Button';
import { ConfirmButton } from '../../components/ConfirmButton';
import { openScreen } from '../../navigation/navigate';
import { useScreenExit } from '../../navigation/useScreenExit';
import { showToast } from '../../services/feedback';
import { RECORD_KINDS } from './record-kinds';

interface RecordActionsProps {
  resource: RecordResource;
  record: MemberRecord;
  title: string;
}

export function RecordActions({ resource, record, title }: RecordActionsProps): ReactNode {
  const { t } = useTranslation();
  const { closeScreen } = useScreenExit();
  const [deleteRecord] = useDeleteRecordMutation();
  const { id, memberName } = record;

  async function confirmDeletion(): Promise<void> {
    await deleteRecord({ resource, id }).unwrap();
    showToast(t(`records.${resource}.deleted`));
    closeScreen();
  }

  return (
    <>
      <Button
        icon="create"
        label={t(`records.${resource}.edit`)}
        onPress={() => openScreen(RECORD_KINDS[resource].formScreen, { id })}
      />
      <ConfirmButton
        variant="tinted"
        hue="negative"
        size="small"
        icon="trash-outline"
        label={t('common.delete')}
        dialog={{
          isDestructive: true,
          icon: 'trash',
          title: t(`records.${resource}.deleteTitle`),
          message: t('records.deleteMessage', { title, memberName }),
        }}
        onConfirm={confirmDeletion}
      />
    </>
  );
}
