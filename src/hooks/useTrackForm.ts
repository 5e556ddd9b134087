import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { getStringAsync } from 'expo-clipboard'
import { useState } from 'react'
import { services } from '@/src/api/services'
import { findArticleNumbers, readArticleNumber } from '@/src/lib/tracking/articleNumber'
import { detectItemType, type ItemType } from '@/src/lib/tracking/itemTypes'
import { uncheckedItem, withLookup, type TrackedItem } from '@/src/lib/tracking/trackedItem'
import { failureOf, lookupQuery } from './lookupQuery'
import { savedItemActions, savedItemsQuery } from './useSavedItems'
import type { TrackedItemView } from './useTrackedItem'

export interface TrackForm {
  text: string
  /** The clean number, once the text is one. */
  number?: string
  itemType: ItemType
  typeDetected: boolean
  inputProblem?: 'invalid' | 'nothingToPaste'
  /** The numbers of a pasted message that holds several. */
  candidates?: string[]
  busy: boolean
  /** Why the last try opened no result. */
  unresolved?: { item: TrackedItem; problem: NonNullable<TrackedItemView['problem']> }
  type: (text: string) => void
  paste: () => Promise<void>
  chooseType: (type: ItemType) => void
  dismissCandidates: () => void
  submit: (text?: string) => void
}

export function useTrackForm(openResult: (item: TrackedItem) => void): TrackForm {
  const client = useQueryClient()
  const [text, setText] = useState('')
  const [inputProblem, setInputProblem] = useState<TrackForm['inputProblem']>()
  const [candidates, setCandidates] = useState<string[]>()
  // A choice outlasts any editing. Once used, it belongs to that item and does not pass to the next one.
  const [choice, setChoice] = useState<{ type: ItemType; usedFor?: string }>()
  const chosenTypeFor = (number?: string): ItemType | undefined =>
    !choice?.usedFor || choice.usedFor === number ? choice?.type : undefined

  const attempt = useMutation({
    /** Gives nothing when there is a result to open. */
    mutationFn: async (item: TrackedItem) => {
      const { articleNumber, itemType, typeChosen } = item
      const saved = await client.ensureQueryData(savedItemsQuery).catch(() => [])
      if (saved.some((other) => other.articleNumber === articleNumber)) {
        if (typeChosen)
          await savedItemActions(client).change(articleNumber, (held) => ({ ...held, itemType, typeChosen }))
        return undefined
      }
      const lookup = await client.fetchQuery(lookupQuery(client, item))
      if (lookup.record) return undefined
      return { item: withLookup(item, lookup), problem: { kind: 'noRecord', sample: lookup.sample } as const }
    },
  })

  function replaceText(next: string): void {
    setText(next)
    setInputProblem(undefined)
    setCandidates(undefined)
    attempt.reset()
  }

  /** Keeps only the number of a message, so that the rest is neither shown nor held. */
  function takeMessage(message: string): string[] {
    const numbers = findArticleNumbers(message)
    if (numbers.length > 1) setCandidates(numbers)
    else replaceText(numbers[0] ?? message)
    return numbers
  }

  const number = readArticleNumber(text)
  const chosenType = chosenTypeFor(number)
  const detectedType = detectItemType(text)
  return {
    text,
    number,
    itemType: chosenType ?? detectedType,
    typeDetected: !chosenType && detectedType !== 'other',
    inputProblem,
    candidates,
    busy: attempt.isPending,
    unresolved: attempt.isError
      ? { item: attempt.variables, problem: failureOf(attempt.error) }
      : attempt.data,
    // Several characters at once are a paste from the keyboard's own menu.
    type: (next) =>
      Math.abs(next.length - text.length) > 1 && !readArticleNumber(next)
        ? takeMessage(next)
        : replaceText(next),
    paste: async () => {
      const pasted = await getStringAsync().catch(() => '')
      if (findArticleNumbers(pasted).length > 0) takeMessage(pasted)
      else setInputProblem('nothingToPaste')
    },
    chooseType: (type) => {
      setChoice({ type })
      attempt.reset()
    },
    dismissCandidates: () => setCandidates(undefined),
    submit: (submitted = text) => {
      const [only, ...others] = takeMessage(submitted)
      if (!only) return setInputProblem('invalid')
      if (others.length > 0) return
      const item = uncheckedItem(only, chosenTypeFor(only))
      attempt.mutate(item, {
        onSuccess: (unresolved) => {
          if (unresolved) return
          setChoice(item.typeChosen ? { type: item.itemType, usedFor: only } : undefined)
          openResult(item)
        },
      })
    },
  }
}

export function useSamplesInUse(): boolean {
  const { data } = useQuery({
    queryKey: ['samples-in-use'],
    queryFn: () => services.tracking.usesSamples(),
    refetchOnReconnect: true,
  })
  return data === true
}
