import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column } from '../../components/layout/Stack';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAppDispatch } from '../../store/hooks';
import { signOut } from '../../store/sign-out';
import { DeleteAccountDialog } from '../privacy/DeleteAccountDialog';
import { AuthFrame } from './AuthFrame';
import { CreateCompanyForm } from './CreateCompanyForm';
import { InviteCodeForm } from './InviteCodeForm';

export function JoinCompanyScreen({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [mode, setMode] = useState<'join' | 'create'>('join');
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <AuthFrame>
      <SegmentedControl
        options={[
          { value: 'join', label: t('auth.joinTab') },
          { value: 'create', label: t('auth.createTab') },
        ]}
        value={mode}
        onChange={setMode}
      />
      {mode === 'join' ? <InviteCodeForm email={email} /> : <CreateCompanyForm />}
      <Column>
        <Button
          variant="text"
          size="small"
          label={t('auth.useAnotherEmail')}
          onPress={() => dispatch(signOut)}
        />
        <Button
          variant="text"
          size="small"
          hue="negative"
          label={t('privacy.deletion.action')}
          onPress={() => setIsDeleting(true)}
        />
      </Column>
      {isDeleting && <DeleteAccountDialog onClose={() => setIsDeleting(false)} />}
    </AuthFrame>
  );
}
