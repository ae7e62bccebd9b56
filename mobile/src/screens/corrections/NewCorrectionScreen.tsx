import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetClockQuery } from '../../api/clock-events';
import { Banner } from '../../components/Banner';
import { clockFormParamsSchema } from '../../components/clock-forms/clock-draft';
import { QueryBody } from '../../components/layout/QueryBody';
import { Screen } from '../../components/layout/Screen';
import { useMembership } from '../../hooks/useMembership';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { CorrectionForm, type CorrectionDefaults } from './CorrectionForm';

export function NewCorrectionScreen({ route }: ScreenComponentProps<'NewCorrection'>): ReactNode {
  const { t } = useTranslation();
  const { member } = useMembership();
  const params = clockFormParamsSchema.parse(route.params);
  const query = useGetClockQuery(params.clockId ?? skipToken);
  const clock = query.currentData;
  const [nextDefaults, setNextDefaults] = useState<CorrectionDefaults>();

  if (nextDefaults) return <CorrectionForm key="next" defaults={nextDefaults} />;
  // `at` comes from a parked clock, whose `out` may be parked too, with an exact time of its own.
  if (!params.clockId)
    return (
      <CorrectionForm defaults={params} onContinue={params.at ? undefined : setNextDefaults} />
    );
  if (clock?.memberId === member.id && !clock.voidedAt)
    return <CorrectionForm defaults={{ type: clock.type, at: clock.at }} wrongClock={clock} />;
  return (
    <Screen title={t('terms.requestTypes.correction')}>
      <QueryBody query={query}>
        {() => <Banner tone="danger" message={t('errors.clock_not_correctable')} />}
      </QueryBody>
    </Screen>
  );
}
