import { plainText } from './plainText'

test.each([
  ['११०००१', '110001'],
  ['৫৬০ ௧௨ ౩ ೪ ൫ ૬ ੭ ୮ ۹', '560 12 3 4 5 6 7 8 9'],
  ['ＥＥ１２３', 'EE123'],
  ['1\u200c2\u200d3\ufeff\u00a04', '123 4'],
  ['1–2', '1-2'],
  ['किराया', 'किराया'],
])('%s reads as %s', (typed, plain) => {
  expect(plainText(typed)).toBe(plain)
})
