import ar from '../../locales/ar.json';
import en from '../../locales/en.json';

test.each(['ios', 'android'])('every %s system text has an Arabic translation', (platform) => {
  const untranslatedKeys = Object.keys(en[platform]).filter(
    (key) => !/[\u0621-\u064a]/.test(ar[platform][key]),
  );

  expect(untranslatedKeys).toEqual([]);
});
