import { backendUrl } from './backend'
import { httpDataUpdateService } from './dataUpdateService'
import { httpTrackingService } from './trackingService'

/** The app's whole reach into the network. Tests put stand-ins here. */
export const services = {
  dataUpdates: httpDataUpdateService(backendUrl()),
  tracking: httpTrackingService(backendUrl()),
}
