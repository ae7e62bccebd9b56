import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { LOCALE_BY_LANGUAGE } from '@shiftlark/domain/enums';
import { formatDate } from '@shiftlark/domain/format';
import { toLocalDate, toLocalTime } from '@shiftlark/domain/time/zones';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useToday } from '../../hooks/useNow';
import { useHue } from '../../theme/theme';
import { Button } from '../Button';
import { Sheet } from '../overlays/Sheet';
import type { DateTimeInputProps } from './date-time-input';
import { PickerBox } from './PickerBox';

/** Values have no zone, so the picker runs in UTC, where the phone's daylight saving cannot shift them. */
const PICKER_TIMEZONE = 'UTC';
const DEFAULT_TIME = '09:00';

/** The system's picker: a dialog on Android, and a sheet on iOS. */
export function DateTimeInput({
  mode,
  label,
  value,
  onChange,
  isInvalid,
}: DateTimeInputProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const hue = useHue();
  const today = useToday();
  const [draft, setDraft] = useState<Date>();
  const isDate = mode === 'date';

  function commitValue(date: Date): void {
    setDraft(undefined);
    onChange((isDate ? toLocalDate : toLocalTime)(date.getTime(), PICKER_TIMEZONE));
  }

  function openPicker(): void {
    const initialValue = new Date(
      isDate ? `${value || today}T12:00:00Z` : `${today}T${value || DEFAULT_TIME}:00Z`,
    );
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        mode,
        value: initialValue,
        is24Hour: true,
        firstDayOfWeek: 1,
        timeZoneName: PICKER_TIMEZONE,
        onValueChange: (_event, date) => commitValue(date),
      });
    } else {
      setDraft(initialValue);
    }
  }

  const text = value && isDate ? formatDate(value, language) : value;
  return (
    <>
      <PickerBox
        label={label}
        text={text || undefined}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        isInvalid={isInvalid}
        onPress={openPicker}
      />
      {draft && (
        <Sheet
          title={label}
          onClose={() => setDraft(undefined)}
          footer={<Button label={t('common.done')} onPress={() => commitValue(draft)} />}
        >
          <DateTimePicker
            mode={mode}
            display={isDate ? 'inline' : 'spinner'}
            value={draft}
            locale={LOCALE_BY_LANGUAGE[language]}
            timeZoneName={PICKER_TIMEZONE}
            accentColor={hue.text}
            onValueChange={(_event, date) => setDraft(date)}
            style={styles.picker}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
