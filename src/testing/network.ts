const listeners = new Set()
let online = true
const state = () => ({ isConnected: online, isInternetReachable: online })

/** The phone's connection, as tests switch it. */
export const network = {
  setOnline(value) {
    online = value
    listeners.forEach((listener) => listener(state()))
  },
}

export const expoNetwork = {
  getNetworkStateAsync: async () => state(),
  addNetworkStateListener(listener) {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
  },
}
