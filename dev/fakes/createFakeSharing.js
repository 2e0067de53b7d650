/** Records the argument of each call, in `copiedTexts`, `sharedTexts` and `sharedFiles`. */
export function createFakeSharing() {
  const copiedTexts = [];
  const sharedTexts = [];
  const sharedFiles = [];
  const createRecorder = (records) => async (record) => {
    records.push(record);
  };
  return {
    copiedTexts,
    sharedTexts,
    sharedFiles,
    copyText: createRecorder(copiedTexts),
    shareText: createRecorder(sharedTexts),
    shareFile: createRecorder(sharedFiles),
    shareTextFile: createRecorder(sharedFiles),
    removeSharedFiles: async () => sharedFiles.splice(0),
  };
}
