/**
 * Render the picker at all times: it is modal, and shows nothing while `isOpen` is false. Dates
 * are calendar dates, `YYYY-MM-DD`, with no time zone.
 */
export interface DatePickerProps {
  isOpen: boolean;
  title: string;
  value: string;
  minimumDate: string;
  maximumDate: string;
  /** A BCP 47 tag for month and weekday names. Android's dialog follows the system's language. */
  locale: string;
  onChange: (date: string) => void;
  /** Called after `onChange`, and when the picker is dismissed. */
  onClose: () => void;
}
