export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** A LocalDate or a LocalTime, according to `mode`. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  isInvalid?: boolean;
}
