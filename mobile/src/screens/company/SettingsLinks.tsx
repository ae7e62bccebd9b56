import { isModuleEnabled } from '@shiftlark/domain/access';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../hooks/useMembership';
import { LinkSection } from './LinkSection';
import { APPEARANCE_BY_MODULE } from './module-appearance';

export function OrganizationLinks(): ReactNode {
  const { t } = useTranslation();
  const labels = t('company.links', { returnObjects: true });
  return (
    <LinkSection
      title={t('company.sections.organization')}
      links={[
        { ...labels.people, icon: 'person', target: ['People'] },
        { ...labels.teams, icon: 'people', target: ['Teams'] },
        { ...labels.invites, icon: 'mail', target: ['Invites'] },
        { ...labels.importPeople, icon: 'cloud-upload', target: ['Import', { kind: 'people' }] },
      ]}
    />
  );
}

export function SetupLinks(): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  const labels = t('company.links', { returnObjects: true });
  return (
    <LinkSection
      title={t('company.sections.setup')}
      links={[
        { ...labels.roster, icon: 'grid', hue: 'schedule', target: ['Roster'] },
        {
          ...labels.importRoster,
          icon: 'cloud-upload',
          hue: 'schedule',
          target: ['Import', { kind: 'shifts' }],
          isHidden: !isModuleEnabled(company, 'schedule'),
        },
        { ...labels.holidays, icon: 'flag', hue: 'schedule', target: ['Holidays'] },
        { ...labels.vacation, icon: 'airplane', hue: 'requests', target: ['VacationSettings'] },
        { ...labels.insurance, ...APPEARANCE_BY_MODULE.insurance, target: ['CompanyInsurance'] },
        { ...labels.projects, ...APPEARANCE_BY_MODULE.projects, target: ['CompanyProjects'] },
      ]}
    />
  );
}
