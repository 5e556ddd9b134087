import { configureGlobal } from 'fast-check'

configureGlobal({ seed: 1854, numRuns: 200 })
