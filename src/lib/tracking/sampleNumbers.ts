/** The made-up items that the sample source knows. */
export const SAMPLE_NUMBERS = {
  Delivered: 'EE123456789IN',
  'In transit': 'CM000000005IN',
  'Out for delivery': 'EE123456785IN',
  'On hold': 'JD000000080IN',
  Returned: 'RR473124829IN',
  'Money order': '123456789012345678',
} as const
