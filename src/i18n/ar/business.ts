import type { business as english } from '../en/business';
import type { Arabic } from '../types';

export const business: Arabic<typeof english> = {
  languageTags: { ar: 'ع', en: 'EN' },
  inLanguage: { ar: '%{label} بالعربية', en: '%{label} بالإنجليزية' },
};
