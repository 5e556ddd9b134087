import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react'
import { StyleSheet, useColorScheme } from 'react-native'
import { readAppearance, writeAppearance, type Appearance } from '@/src/storage/appearance'
import { palettes, type Colors, type Scheme } from './colors'

export type { Appearance }

interface AppearanceChoice {
  appearance: Appearance
  /** Applies at once, and rejects if the choice could not be stored. */
  choose: (appearance: Appearance) => Promise<void>
}

const SchemeContext = createContext<Scheme>('light')
const AppearanceContext = createContext<AppearanceChoice>({ appearance: 'auto', choose: writeAppearance })

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light'
  const [appearance, setAppearance] = useState<Appearance>()

  useEffect(() => {
    void readAppearance().then(setAppearance)
  }, [])

  const choice = useMemo(
    () =>
      appearance && {
        appearance,
        choose: (next: Appearance) => {
          setAppearance(next)
          return writeAppearance(next)
        },
      },
    [appearance],
  )

  // Waiting for the stored choice avoids a flash of the other theme.
  if (!choice) return null
  return (
    <AppearanceContext value={choice}>
      <SchemeContext value={choice.appearance === 'auto' ? deviceScheme : choice.appearance}>
        {children}
      </SchemeContext>
    </AppearanceContext>
  )
}

export const useAppearance = (): AppearanceChoice => use(AppearanceContext)
export const useScheme = (): Scheme => use(SchemeContext)
export const useColors = (): Colors => palettes[useScheme()]

/** Makes a hook for styles that depend on the colours. Each scheme's sheet is built once. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Colors) => T): () => T {
  const sheets: Partial<Record<Scheme, T>> = {}
  const sheetFor = (scheme: Scheme): T => (sheets[scheme] ??= StyleSheet.create(build(palettes[scheme])))
  return function useStyles() {
    return sheetFor(useScheme())
  }
}
