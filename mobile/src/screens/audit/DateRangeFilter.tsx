import { formatDateRange } from '@shiftlark/domain/format';
import type { DateRange } from '@shiftlark/domain/time/units';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RangeCalendar } from '../../components/calendar/RangeCalendar';
import { Chip } from '../../components/Chip';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { layoutStyles, Row } from '../../components/layout/Stack';
import { Sheet } from '../../components/overlays/Sheet';
import { useLanguage } from '../../hooks/useLanguage';

interface DateRangeFilterProps {
  range: DateRange | undefined;
  onChange: (range: DateRange | undefined) => void;
}

export function DateRangeFilter({ range, onChange }: DateRangeFilterProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = (): void => setIsOpen(false);

  function clearRange(): void {
    onChange(undefined);
    closeSheet();
  }

  return (
    <>
      <Chip
        role="button"
        icon="calendar-outline"
        label={range ? formatDateRange(range, language) : t('audit.filters.allDates')}
        isSelected={range !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('common.dates')}
          onClose={closeSheet}
          footer={
            <Row style={styles.buttons}>
              <Button
                variant="neutral"
                label={t('audit.filters.allDates')}
                onPress={clearRange}
                style={layoutStyles.flexible}
              />
              <Button label={t('common.done')} onPress={closeSheet} style={layoutStyles.flexible} />
            </Row>
          }
        >
          <ScrollBody>
            <RangeCalendar range={range} onChange={onChange} />
            <AppText variant="hint" color="muted" isCentered>
              {t('common.chooseDays')}
            </AppText>
          </ScrollBody>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { alignItems: 'stretch' } });
