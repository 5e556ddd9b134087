import * as v from 'valibot'
import { layoutSchema } from './layout'
import { findTableFault } from './tableFaults'

export type { OfficeTable } from './layout'

/** Checks a table whole, so that one which passes cannot crash or mislead the directory. */
export const officeTableSchema = v.pipe(
  layoutSchema,
  v.rawCheck(({ dataset, addIssue }) => {
    const fault = dataset.typed && !dataset.issues && findTableFault(dataset.value)
    if (fault) addIssue({ message: fault })
  }),
)
