import { Card } from '@/components/Card';
import { Field } from '@/components/Field';
import { SegmentedControl } from '@/components/SegmentedControl';
import { type Language, t } from '@/i18n';
import type { Theme } from '@/stores/settings';

// Each language is named in itself, so that a user finds theirs from the other one.
const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
];
const THEMES: Theme[] = ['system', 'light', 'dark'];

interface PreferencesCardProps {
  language: Language;
  theme: Theme;
  onLanguageChange: (language: Language) => void;
  onThemeChange: (theme: Theme) => void;
}

export function PreferencesCard({
  language,
  theme,
  onLanguageChange,
  onThemeChange,
}: PreferencesCardProps) {
  return (
    <Card className="gap-4 p-3">
      <Field label={t('profile.language')}>
        <SegmentedControl options={LANGUAGE_OPTIONS} value={language} onChange={onLanguageChange} />
      </Field>
      <Field label={t('profile.theme')}>
        <SegmentedControl
          options={THEMES.map((value) => ({ value, label: t(`profile.themes.${value}`) }))}
          value={theme}
          onChange={onThemeChange}
        />
      </Field>
    </Card>
  );
}
