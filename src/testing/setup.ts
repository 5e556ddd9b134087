import 'expo-router/testing-library'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { DataUpdateStandIn } from '@/src/api/dataUpdateStandIn'
import { services } from '@/src/api/services'
import { TrackingStandIn } from '@/src/api/trackingStandIn'
import { disk } from './fileSystem'
import { network } from './network'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
// The router's test kit swaps in Reanimated's own mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}))
jest.mock('expo-file-system', () => jest.requireActual('./fileSystem'))
jest.mock('expo-network', () => jest.requireActual('./network').expoNetwork)
jest.mock('expo-haptics', () => ({ impactAsync: async () => {}, ImpactFeedbackStyle: {} }))
jest.mock('expo-clipboard', () => ({
  getStringAsync: jest.fn(async () => ''),
  setStringAsync: jest.fn(async () => true),
}))

beforeEach(async () => {
  jest.clearAllMocks()
  network.setOnline(true)
  disk.reset()
  services.dataUpdates = new DataUpdateStandIn()
  services.tracking = new TrackingStandIn()
  await AsyncStorage.clear()
})
