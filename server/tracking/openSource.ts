import { IMITATION_CREDENTIALS, startImitation } from '../imitation/imitation'
import { openIndiaPost, type OpenSource } from '../indiaPost/adapter'
import type { Settings } from '../settings'
import { SourceError } from './source'

export async function openSource(tracking: Settings['tracking']): Promise<OpenSource> {
  if (tracking === 'none') {
    return { source: () => Promise.reject(new SourceError('not_set_up')), close: async () => {} }
  }
  if (tracking !== 'sample') return openIndiaPost(tracking.baseUrl, tracking.credentials)

  // Samples take the same road as live items: the real adapter, over HTTP.
  const imitation = await startImitation()
  const { source, close } = openIndiaPost(imitation.baseUrl, IMITATION_CREDENTIALS)
  return { source, close: () => close().then(imitation.close) }
}
