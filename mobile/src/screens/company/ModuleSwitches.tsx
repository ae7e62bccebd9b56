import { isModuleEnabled } from '@shiftlark/domain/access';
import { MODULES, type Module } from '@shiftlark/domain/enums';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { SwitchRow } from '../../components/ListRow';
import { ConfirmDialog } from '../../components/overlays/ConfirmDialog';
import { Section } from '../../components/Section';
import { APPEARANCE_BY_MODULE } from './module-appearance';
import type { OptimisticCompany } from './useOptimisticCompany';

export function ModuleSwitches({ company, changeSettings }: OptimisticCompany): ReactNode {
  const { t } = useTranslation();
  const [moduleToDisable, setModuleToDisable] = useState<Module>();

  function handleChange(module: Module, isEnabled: boolean): void {
    if (isEnabled) changeSettings({ modules: [...company.modules, module] });
    else setModuleToDisable(module);
  }

  return (
    <Section title={t('company.sections.modules')}>
      <RowGroup>
        {MODULES.map((module) => (
          <SwitchRow
            key={module}
            {...APPEARANCE_BY_MODULE[module]}
            title={t(`terms.modules.${module}`)}
            hint={t(`company.modules.hints.${module}`)}
            value={isModuleEnabled(company, module)}
            onChange={(isEnabled) => handleChange(module, isEnabled)}
          />
        ))}
      </RowGroup>
      {moduleToDisable && (
        <ConfirmDialog
          icon={APPEARANCE_BY_MODULE[moduleToDisable].icon}
          title={t('company.modules.disableTitle', {
            module: t(`terms.modules.${moduleToDisable}`),
          })}
          message={t(`company.modules.effects.${moduleToDisable}`)}
          confirmLabel={t('company.modules.disable')}
          onConfirm={() =>
            changeSettings({
              modules: company.modules.filter((module) => module !== moduleToDisable),
            })
          }
          onClose={() => setModuleToDisable(undefined)}
        >
          <Banner tone="info" message={t('company.modules.dataKept')} />
        </ConfirmDialog>
      )}
    </Section>
  );
}
