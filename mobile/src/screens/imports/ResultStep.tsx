import { isModuleEnabled } from '@shiftlark/domain/access';
import type { ImportKind } from '@shiftlark/domain/imports/fields';
import type { ImportReport } from '@shiftlark/domain/schemas/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { useMembership } from '../../hooks/useMembership';
import { useScreenExit } from '../../navigation/useScreenExit';
import { HueContext } from '../../theme/theme';
import { useImportStats } from './useImportStats';

const LIST_SCREEN_BY_KIND = { people: 'People', shifts: 'Roster' } as const;

interface ResultStepProps {
  kind: ImportKind;
  fileName: string;
  counts: ImportReport['counts'];
}

export function ResultStep({ kind, fileName, counts }: ResultStepProps): ReactNode {
  const { t } = useTranslation();
  const { replaceScreen } = useScreenExit();
  const { company } = useMembership();
  const stats = useImportStats(counts);
  const hasInvited = kind === 'people' && counts.added > 0;
  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      subtitle={fileName}
      stats={stats}
      footer={
        <>
          {hasInvited && isModuleEnabled(company, 'schedule') && (
            <Button
              variant="tinted"
              label={t('imports.shifts.title')}
              onPress={() => replaceScreen('Import', { kind: 'shifts' })}
            />
          )}
          <Button
            label={t(`imports.${kind}.open`)}
            onPress={() => replaceScreen(LIST_SCREEN_BY_KIND[kind])}
          />
        </>
      }
    >
      <ScrollBody>
        <HueContext value="positive">
          <EmptyState
            icon="checkmark"
            title={t(`imports.${kind}.saved`, { count: counts.added + counts.changed })}
            hint={t(hasInvited ? 'imports.invitedHint' : 'imports.savedHint')}
          />
        </HueContext>
      </ScrollBody>
    </Screen>
  );
}
