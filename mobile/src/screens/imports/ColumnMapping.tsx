import {
  DATE_ORDERS,
  FIELDS_BY_IMPORT_KIND,
  type ImportField,
} from '@shiftlark/domain/imports/fields';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { Chevron } from '../../components/Chevron';
import { ListRow } from '../../components/ListRow';
import type { Option } from '../../components/option';
import { OptionSheet } from '../../components/overlays/OptionSheet';
import { Pill } from '../../components/Pill';
import { Section } from '../../components/Section';
import type { ToneName } from '../../theme/palettes';
import { assignColumn, type ImportOptionsProps } from './import-options';
import { useColumnOptions } from './useColumnOptions';

interface ChoiceRowProps<Value extends string> {
  title: string;
  hint?: string;
  tone?: ToneName;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function ChoiceRow<Value extends string>({
  hint,
  tone,
  ...sheetProps
}: ChoiceRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { title, options, value } = sheetProps;
  const label = options.find((option) => option.value === value)?.label ?? value;
  return (
    <>
      <ListRow
        title={title}
        hint={hint}
        trailing={
          <>
            <View style={styles.choice}>
              <Pill isTag tone={tone} label={label} />
            </View>
            <Chevron direction="down" />
          </>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** The worksheet, the date order and the field of each column, each of which can be changed. */
export function ColumnMapping({ kind, report, options, onChange }: ImportOptionsProps): ReactNode {
  const { t } = useTranslation();
  const columnOptions = useColumnOptions(report.columns);
  const fieldOptions: Option<ImportField | 'ignored'>[] = [
    ...FIELDS_BY_IMPORT_KIND[kind].map((value) => ({
      value,
      label: t(`terms.importFields.${value}`),
    })),
    { value: 'ignored', label: t('imports.ignored'), hint: t('imports.ignoredHint') },
  ];
  const dateOrder = 'dateOrder' in report ? report.dateOrder : null;
  const hasSeveralSheets = report.sheetNames.length > 1;

  return (
    <Section title={t('imports.columns')}>
      {(hasSeveralSheets || dateOrder !== null) && (
        <RowGroup>
          {hasSeveralSheets && (
            <ChoiceRow
              title={t('imports.sheet')}
              options={report.sheetNames.map((label, index) => ({ value: String(index), label }))}
              value={String(report.sheetIndex)}
              // The other options describe the previous worksheet.
              onChange={(index) => onChange({ sheetIndex: Number(index) })}
            />
          )}
          {dateOrder !== null && (
            <ChoiceRow
              title={t('imports.dateOrder')}
              options={DATE_ORDERS.map((value) => ({
                value,
                label: t(`imports.dateOrders.${value}`),
              }))}
              value={dateOrder}
              onChange={(value) => onChange({ ...options, dateOrder: value })}
            />
          )}
        </RowGroup>
      )}
      <RowGroup>
        {columnOptions.map(({ label, hint }, index) => {
          const field = report.columns[index]?.field;
          return (
            <ChoiceRow
              key={index}
              title={label}
              hint={hint}
              tone={field ? undefined : 'neutral'}
              options={fieldOptions}
              value={field ?? 'ignored'}
              onChange={(value) => onChange(assignColumn(options, index, value))}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ choice: { maxWidth: '50%' } });
