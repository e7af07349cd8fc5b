import { TextField } from '@/components/TextField';
import { t } from '@/i18n';

interface ReviewFieldProps {
  value: string;
  onChange: (text: string) => void;
  error?: string;
}

/** The public text of a rating. */
export function ReviewField(props: ReviewFieldProps) {
  return (
    <TextField
      label={t('ratings.text')}
      hint={t('ratings.publicHint')}
      isOptional
      multiline
      {...props}
    />
  );
}
