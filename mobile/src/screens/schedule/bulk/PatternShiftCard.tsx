import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { FieldRow } from '../../../components/forms/FieldRow';
import { FormCard } from '../../../components/forms/FormScreen';
import { NumberField } from '../../../components/forms/NumberField';
import { WeekdaysField } from '../../../components/forms/WeekdaysField';
import { IconButton } from '../../../components/IconButton';
import { layoutStyles, Row } from '../../../components/layout/Stack';
import { ShiftTimeFields } from '../ShiftTimeFields';
import type { PatternForm, PatternValues } from './pattern-form';

interface PatternShiftCardProps {
  form: PatternForm;
  kind: PatternValues['kind'];
  index: number;
  /** Undefined for a pattern's only shift. */
  onRemove?: () => void;
}

export function PatternShiftCard({
  form,
  kind,
  index,
  onRemove,
}: PatternShiftCardProps): ReactNode {
  const { t } = useTranslation();
  const path = `shifts.${index}` as const;
  const title = t('schedule.pattern.shiftTitle', { position: index + 1 });
  return (
    <FormCard>
      {onRemove && (
        <Row>
          <AppText role="heading" variant="cardTitle" style={layoutStyles.flexible}>
            {title}
          </AppText>
          <IconButton
            variant="sunken"
            icon="trash-outline"
            label={`${t('common.remove')}: ${title}`}
            onPress={onRemove}
          />
        </Row>
      )}
      {kind === 'weekly' ? (
        <WeekdaysField
          form={form}
          name={`${path}.weekdays`}
          label={t('schedule.pattern.weekdays')}
        />
      ) : (
        <FieldRow>
          <NumberField
            form={form}
            name={`${path}.daysOn`}
            label={t('schedule.pattern.daysOn')}
            selectTextOnFocus
          />
          <NumberField
            form={form}
            name={`${path}.daysOff`}
            label={t('schedule.pattern.daysOff')}
            selectTextOnFocus
          />
        </FieldRow>
      )}
      <ShiftTimeFields form={form} startName={`${path}.start`} endName={`${path}.end`} />
      <NumberField
        form={form}
        name={`${path}.breakMinutes`}
        label={t('schedule.shift.break')}
        selectTextOnFocus
      />
    </FormCard>
  );
}
