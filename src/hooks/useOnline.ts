import { onlineManager } from '@tanstack/react-query'
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network'
import { useEffect, useSyncExternalStore } from 'react'

/** Feeds the device's connection to TanStack Query. Call it once, at the root. */
export function useConnectionWatch(): void {
  useEffect(() => {
    const report = ({ isConnected, isInternetReachable }: NetworkState): void =>
      onlineManager.setOnline(isConnected !== false && isInternetReachable !== false)
    getNetworkStateAsync().then(report, () => {})
    const subscription = addNetworkStateListener(report)
    return () => subscription.remove()
  }, [])
}

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange)

export const useOnline = (): boolean => useSyncExternalStore(subscribe, () => onlineManager.isOnline())
