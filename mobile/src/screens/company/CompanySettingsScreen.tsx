import { isModuleEnabled } from '@shiftlark/domain/access';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetCompanyCountsQuery } from '../../api/company';
import { selectQueryState } from '../../api/query-state';
import { ErrorBanner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListRow, SwitchRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { formatTimezoneName } from '../../components/TimezoneNote';
import { openScreen } from '../../navigation/navigate';
import { LeadDaysRow, RetentionRow } from './DayCountSettings';
import { ModuleSwitches } from './ModuleSwitches';
import { OrganizationLinks, SetupLinks } from './SettingsLinks';
import { useOptimisticCompany } from './useOptimisticCompany';

export function CompanySettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { company, changeSettings } = useOptimisticCompany();
  const {
    currentData: counts,
    error,
    refetch,
  } = useGetCompanyCountsQuery(undefined, { selectFromResult: selectQueryState });

  return (
    <Screen
      title={t('navigation.destinations.CompanySettings')}
      actions={[
        {
          icon: 'person-add',
          label: t('company.invites.new'),
          onPress: () => openScreen('NewInvite'),
        },
      ]}
      stats={[
        { label: t('company.links.people.title'), value: counts?.memberCount },
        { label: t('company.links.teams.title'), value: counts?.teamCount },
        { label: t('company.people.filters.invited'), value: counts?.invitedCount },
      ]}
    >
      <ScrollBody onRefresh={refetch}>
        <ErrorBanner error={error} onRetry={refetch} />
        <RowGroup>
          <ListRow
            icon="business"
            title={company.name}
            hint={`${formatTimezoneName(company.timezone)} · ${company.currency}`}
            onPress={() => openScreen('CompanyDetails')}
          />
        </RowGroup>
        <OrganizationLinks />
        {isModuleEnabled(company, 'clock') && (
          <Section title={t('company.sections.clocking')}>
            <RowGroup>
              <SwitchRow
                icon="camera"
                hue="clocks"
                title={t('company.photoRequired.title')}
                hint={t('company.photoRequired.hint')}
                value={company.photoRequired}
                onChange={(photoRequired) => changeSettings({ photoRequired })}
              />
              <SwitchRow
                icon="location"
                hue="clocks"
                title={t('company.locationRequired.title')}
                hint={t(
                  company.locationRequired
                    ? 'company.locationRequired.onHint'
                    : 'company.locationRequired.offHint',
                )}
                value={company.locationRequired}
                onChange={(locationRequired) => changeSettings({ locationRequired })}
              />
            </RowGroup>
          </Section>
        )}
        <ModuleSwitches company={company} changeSettings={changeSettings} />
        <SetupLinks />
        <Section title={t('company.sections.records')}>
          <RowGroup>
            <LeadDaysRow />
            <RetentionRow />
            <ListRow
              icon="receipt"
              title={t('company.links.audit.title')}
              hint={t('company.links.audit.hint')}
              onPress={() => openScreen('AuditTrail')}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
