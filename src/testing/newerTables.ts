import savings from '@/data/savings.json'
import { officeTableOf } from './officeTable'

/** The savings table with every rate of the time deposit set to `rate`. */
export const newerSavings = (header = {}, rate = 8) => ({
  ...savings,
  version: '2099.1',
  notifiedUntil: '2099-12-31',
  schemes: savings.schemes.map((scheme) =>
    scheme.code === 'timeDeposit'
      ? { ...scheme, terms: scheme.terms.map((term) => ({ ...term, annualRate: rate })) }
      : scheme,
  ),
  ...header,
})

export const newerOffices = (header = {}) =>
  officeTableOf([{ name: 'Madeupville SO', type: 'SO', pin: '110001' }], { version: '2099.1', ...header })
