import { Directory, File, Paths } from 'expo-file-system'
import type { TextStore } from './textStore'

const folder = (): Directory => new Directory(Paths.document, 'tables')
const fileNamed = (name: string): File => new File(folder(), name)

/** Files, since async-storage on Android holds 6 MB in all. */
export const largeTextStore: TextStore = {
  async write(name, text) {
    const file = fileNamed(name)
    file.create({ intermediates: true, overwrite: true })
    file.write(text)
    return file.md5 ?? ''
  },
  async read(name) {
    const file = fileNamed(name)
    return { text: await file.text(), fingerprint: file.md5 ?? '' }
  },
  names: async () => (folder().exists ? folder().list() : []).map(({ name }) => name),
  remove: async (name) => fileNamed(name).delete(),
}
