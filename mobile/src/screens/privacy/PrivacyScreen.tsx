import { isModuleEnabled, listEnabledRequestTypes } from '@shiftlark/domain/access';
import type { Module } from '@shiftlark/domain/enums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useMembership } from '../../hooks/useMembership';
import { AccountActions } from './AccountActions';

/** The modules whose records the employer enters. */
const EMPLOYER_MODULES: Module[] = ['schedule', 'documents', 'insurance', 'projects'];

function CollectedData(): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  const hasClocks = isModuleEnabled(company, 'clock');
  const employerModules = EMPLOYER_MODULES.filter((module) => isModuleEnabled(company, module));
  return (
    <Section title={t('privacy.collected.title')}>
      <RowGroup>
        <ListRow
          icon="person"
          title={t('navigation.destinations.Profile')}
          hint={t('privacy.collected.profileHint')}
        />
        {hasClocks && (
          <ListRow
            icon="time"
            title={t('navigation.destinations.MyClocks')}
            hint={t(
              company.photoRequired
                ? 'privacy.collected.photoRequired'
                : 'privacy.collected.noPhoto',
            )}
          />
        )}
        {hasClocks && (
          <ListRow
            icon="location"
            title={t('privacy.collected.location')}
            hint={t(
              company.locationRequired
                ? 'privacy.collected.locationRequired'
                : 'privacy.collected.locationOptional',
            )}
          />
        )}
        {listEnabledRequestTypes(company).length > 0 && (
          <ListRow
            icon="paper-plane"
            title={t('terms.modules.requests')}
            hint={t('privacy.collected.requestsHint')}
          />
        )}
        {employerModules.length > 0 && (
          <ListRow
            icon="folder-open"
            title={t('privacy.collected.employerRecords')}
            hint={employerModules.map((module) => t(`terms.modules.${module}`)).join(' · ')}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, company } = useMembership();
  const { retentionDays } = company;
  return (
    <Screen title={t('profile.privacy')} subtitle={company.name}>
      <ScrollBody>
        <CollectedData />
        <Section title={t('privacy.viewers.title')}>
          <RowGroup>
            {member.managerName ? (
              <ListRow
                icon="ribbon"
                title={member.managerName}
                hint={t('privacy.viewers.managerHint')}
              />
            ) : null}
            <ListRow
              icon="business"
              title={t('privacy.viewers.admins')}
              hint={t('privacy.viewers.adminsHint')}
            />
          </RowGroup>
        </Section>
        <Section title={t('privacy.retention.title')}>
          <RowGroup>
            <ListRow
              icon="hourglass"
              title={t('privacy.retention.evidence')}
              hint={
                retentionDays === null
                  ? t('privacy.retention.noLimit')
                  : t('privacy.retention.erasedAfter', { count: retentionDays })
              }
            />
            <ListRow
              icon="archive"
              title={t('privacy.retention.records')}
              hint={t('privacy.retention.recordsHint', { company: company.name })}
            />
          </RowGroup>
        </Section>
        <AccountActions />
      </ScrollBody>
    </Screen>
  );
}
