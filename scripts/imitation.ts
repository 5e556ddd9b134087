import { parseArgs } from 'node:util'
import * as v from 'valibot'
import { FAULTS, IMITATION_CREDENTIALS, startImitation } from '@/server/imitation/imitation'

const { values } = parseArgs({
  options: { port: { type: 'string', default: '8788' }, fault: { type: 'string' } },
})
const fault = v.parse(v.optional(v.picklist(Object.keys(FAULTS) as (keyof typeof FAULTS)[])), values.fault)

void startImitation(Number(values.port)).then(({ baseUrl, switches }) => {
  switches.fault = fault
  const { username, password } = IMITATION_CREDENTIALS
  console.log(
    'The imitation of India Post’s API is running. Its items are made up. Point the backend at it with:',
  )
  console.log(
    `INDIA_POST_BASE_URL=${baseUrl} INDIA_POST_USERNAME=${username} INDIA_POST_PASSWORD=${password}`,
  )
})
