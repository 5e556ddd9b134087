import AsyncStorage from '@react-native-async-storage/async-storage'

export type Appearance = 'light' | 'dark' | 'auto'

const KEY = 'appearance/v1'

export async function readAppearance(): Promise<Appearance> {
  const stored = await AsyncStorage.getItem(KEY).catch(() => null)
  return stored === 'light' || stored === 'dark' ? stored : 'auto'
}

export function writeAppearance(appearance: Appearance): Promise<void> {
  return AsyncStorage.setItem(KEY, appearance)
}
