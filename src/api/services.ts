import { backendUrl } from './backend'
import { httpTrackingService } from './trackingService'

/** The app's whole reach into the network. Tests put stand-ins here. */
export const services = {
  tracking: httpTrackingService(backendUrl()),
}
