import {
  deactivationSchema,
  type Deactivation,
  type Member,
} from '@shiftlark/domain/schemas/members';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeactivateMemberMutation } from '../../api/members';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { Dialog } from '../../components/overlays/Dialog';
import { showToast } from '../../services/feedback';
import { ManagerField } from './ManagerField';

function DeactivationDialog({
  member,
  onClose,
}: {
  member: Member;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [deactivateMember] = useDeactivateMemberMutation();
  const [needsSuccessor, setNeedsSuccessor] = useState(false);
  const form = useSchemaForm<Deactivation, Deactivation>(deactivationSchema, { successorId: null });
  const name = member.displayName;

  const { submitForm, failure } = useFormSubmit(form, async ({ successorId }) => {
    const { error } = await deactivateMember({
      id: member.id,
      successorId: needsSuccessor ? successorId : undefined,
    });
    if (error?.code === 'member_has_reports' && !needsSuccessor) return setNeedsSuccessor(true);
    if (error) throw error;
    showToast(t('company.deactivation.done', { name }));
    onClose();
  });

  return (
    <Dialog
      isDestructive
      icon="person-remove"
      title={
        needsSuccessor
          ? t('company.deactivation.successorTitle')
          : t('company.deactivation.title', { name })
      }
      message={
        needsSuccessor
          ? t('company.deactivation.successorMessage', { name })
          : t('company.deactivation.message')
      }
      confirmLabel={t('company.deactivation.action')}
      isBusy={form.formState.isSubmitting}
      onConfirm={submitForm}
      onClose={onClose}
    >
      {needsSuccessor ? (
        <ManagerField
          form={form}
          name="successorId"
          label={t('company.deactivation.successor')}
          hint={t('company.teams.managerHint')}
          nullLabel={t('company.teams.noManager')}
          excludedId={member.id}
        />
      ) : (
        <Banner tone="warning" message={t('company.deactivation.shiftWarning')} />
      )}
      <ErrorBanner error={failure} onRetry={submitForm} />
    </Dialog>
  );
}

export function DeactivateButton({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="tinted"
        hue="negative"
        icon="person-remove-outline"
        label={t('company.deactivation.action')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DeactivationDialog member={member} onClose={() => setIsOpen(false)} />}
    </>
  );
}
