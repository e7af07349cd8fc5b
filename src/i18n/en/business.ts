export const business = {
  languageTags: { ar: 'ع', en: 'EN' },
  inLanguage: { ar: '%{label} in Arabic', en: '%{label} in English' },
};
